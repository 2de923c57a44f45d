import { appointmentSchema, doctorSchema, labTestSchema, questionSchema } from './careTeam';
import { episodeSchema, episodeTypeSchema, hospitalStaySchema } from './episodes';
import { instant, optional } from './fields';
import { habitLogSchema, habitSchema } from './habits';
import { healthSummarySchema } from './healthSummary';
import { journalEntrySchema } from './journalEntry';
import { doseEventSchema, medicineSchema } from './medicines';
import { profileSchema } from './profile';
import { steadinessSessionSchema } from './steadinessSession';
import { clearDaySchema, symptomLogSchema, symptomTypeSchema, triggerSchema } from './symptoms';

export const exportedAtSchema = optional(instant);

/** The schema of each collection that a backup holds, in the order that they are written. */
export const RECORD_SCHEMAS = {
	profile: profileSchema,
	medicines: medicineSchema,
	doseEvents: doseEventSchema,
	journalEntries: journalEntrySchema,
	symptomTypes: symptomTypeSchema,
	triggers: triggerSchema,
	symptomLogs: symptomLogSchema,
	clearDays: clearDaySchema,
	doctors: doctorSchema,
	appointments: appointmentSchema,
	questions: questionSchema,
	labTests: labTestSchema,
	habits: habitSchema,
	habitLogs: habitLogSchema,
	episodeTypes: episodeTypeSchema,
	episodes: episodeSchema,
	hospitalStays: hospitalStaySchema,
	steadinessSessions: steadinessSessionSchema,
	healthSummaries: healthSummarySchema,
};
