import { HIGHEST_GOAL_ML, LANGUAGES, THEMES, VOLUME_UNITS } from '@/constants/profile';
import {
	flag,
	NAME_LIMIT,
	oneOf,
	optional,
	optionalText,
	record,
	time,
	wholeNumber,
} from './fields';
import * as z from './zod';

export const profileSchema = record({
	displayName: optionalText(NAME_LIMIT),
	locale: oneOf(Object.keys(LANGUAGES)),
	theme: oneOf(THEMES),
	unitVolume: oneOf(VOLUME_UNITS),
	hydrationGoalMl: wholeNumber(1, HIGHEST_GOAL_ML),
	appLock: flag,
	journalReminderTime: optional(time),
	namesInReminders: optional(flag),
});

export const nameFormSchema = z.object({ displayName: profileSchema.shape.displayName });
