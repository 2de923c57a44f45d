export const JournalReminderField = () => null;
