export const keepDosesCurrent = () => () => {};
