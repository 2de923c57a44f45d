export const ReminderPermissionCard = () => null;
