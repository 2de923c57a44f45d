export const DaySymptoms = () => null;
