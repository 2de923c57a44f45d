export const DayDoses = () => null;
