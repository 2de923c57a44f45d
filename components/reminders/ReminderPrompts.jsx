export const ReminderPrompts = ({ children }) => children;
