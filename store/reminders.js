export const keepRemindersArmed = () => () => {};
