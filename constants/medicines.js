export const MEDICINE_FORMS = ['tablet', 'injection', 'infusion', 'liquid', 'other'];
export const SCHEDULE_TYPES = ['daily', 'weekdays', 'intervalDays', 'asNeeded'];
export const DOSE_STATUSES = ['pending', 'taken', 'skipped', 'missed'];

export const INJECTION_SITES = ['Arm', 'Belly', 'Hip', 'Thigh'].flatMap((part) => [
	`left${part}`,
	`right${part}`,
]);

export const MOST_INTERVAL_DAYS = 3660;
export const MOST_INTERVAL_MONTHS = 120;
export const MOST_SUPPLY = 9999;
