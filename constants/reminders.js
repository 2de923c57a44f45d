export const SNOOZE_MINUTES = 15;

/** Each kind of reminder is an Android channel, and leads to its own screen. */
export const REMINDER_ROUTES = { dose: '/', appointment: '/care', journal: '/' };

/** The rows of buttons that a reminder can carry. Each is an iOS category. */
export const BUTTON_SETS = { answer: ['taken', 'skipped', 'snooze'], snooze: ['snooze'] };

/** The notice that a reminder's button did not work. It stays until the user clears it. */
export const FAILURE_NOTICE_ID = 'failure';
