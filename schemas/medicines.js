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

export const medicineSchema = record({
	name: requiredText(),
	dose: text(NAME_LIMIT),
	form: oneOf(['tablet', 'injection', 'infusion', 'liquid', 'other']),
	scheduleType: oneOf(['daily', 'weekdays', 'intervalDays', 'asNeeded']),
	times: listOf(time),
	weekdays: listOf(wholeNumber(0, 6)),
	intervalDays: optional(wholeNumber(1, 3660)),
	startDate: day,
	endDate: optional(day),
	remindersOn: flag,
	active: flag,
	trackedFrom: optional(instant),
});

export const doseEventSchema = record({
	medicineId: id,
	scheduledAt: optional(instant),
	day: optional(day),
	/** The plan's clock time. With the medicine and the day, it identifies the dose. */
	slot: optional(time),
	/** The amount as it was then. */
	dose: optionalText(NAME_LIMIT),
	status: oneOf(['pending', 'taken', 'skipped', 'missed']),
	actedAt: optional(instant),
});
