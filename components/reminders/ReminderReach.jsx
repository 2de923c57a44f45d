export const ReminderReach = () => null;
