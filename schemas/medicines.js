import {
	DOSE_STATUSES,
	INJECTION_SITES,
	MEDICINE_FORMS,
	MOST_INTERVAL_DAYS,
	MOST_INTERVAL_MONTHS,
	MOST_SUPPLY,
	SCHEDULE_TYPES,
} from '@/constants/medicines';
import {
	day,
	flag,
	id,
	instant,
	listOf,
	NAME_LIMIT,
	oneOf,
	optional,
	optionalText,
	record,
	requiredText,
	text,
	time,
	wholeNumber,
} from './fields';
import * as z from './zod';

export const scheduleFields = {
	dose: text(NAME_LIMIT),
	scheduleType: oneOf(SCHEDULE_TYPES),
	times: listOf(time),
	weekdays: listOf(wholeNumber(0, 6)),
	intervalDays: optional(wholeNumber(1, MOST_INTERVAL_DAYS)),
	startDate: day,
	endDate: optional(day),
};

const step = z.object({
	...scheduleFields,
	/** Calendar months, which count in place of `intervalDays`. */
	intervalMonths: optional(wholeNumber(1, MOST_INTERVAL_MONTHS)),
	fromLastDose: optional(flag),
	/** The start date as entered, where an edit or a pause made the step begin later. */
	anchorDate: optional(day),
});

const place = z.object({ day, slot: time });

export const medicineFields = {
	name: requiredText(),
	form: oneOf(MEDICINE_FORMS),
	instruction: optionalText(NAME_LIMIT),
	remindersOn: flag,
};

export const medicineSchema = record({
	...medicineFields,
	/** With `steps`, these describe the last step, and the dates span the whole plan. */
	...scheduleFields,
	active: flag,
	steps: optional(listOf(step)),
	/** No dose before this instant counts as missed. */
	trackedFrom: optional(instant),
	/** The first day whose doses follow the plan as it is now. Earlier days keep what they have. */
	plannedFrom: optional(day),
	stoppedOn: optional(day),
	/** While it is stopped, the moved doses that were still ahead. */
	rebooked: optional(listOf(z.object({ day, slot: time, movedFrom: place }))),
	supply: optional(z.object({ count: wholeNumber(0, MOST_SUPPLY), countedAt: instant })),
});

export const doseNoteFields = {
	skipReason: optionalText(NAME_LIMIT),
	site: optional(oneOf(INJECTION_SITES)),
};

export const doseEventSchema = record({
	medicineId: id,
	/** Absent on an as-needed dose. */
	scheduledAt: optional(instant),
	day: optional(day),
	/** The plan's clock time. With the medicine and the day, it identifies the dose. */
	slot: optional(time),
	/** The amount as it was then. */
	dose: optional(text(NAME_LIMIT)),
	status: oneOf(DOSE_STATUSES),
	/** When it was taken or answered. A missed dose without it is "not recorded". */
	actedAt: optional(instant),
	/** The local day of taking, where that is not `day`. */
	takenOn: optional(day),
	/** The local clock time of taking. */
	takenTime: optional(time),
	/** Its time had passed when the medicine was added, so it counts only if answered. */
	offered: optional(flag),
	/** The place in the plan that a moved dose fills. */
	movedFrom: optional(place),
	/** When a dose that was taken early had been due. */
	earlyFor: optional(place),
	...doseNoteFields,
});
