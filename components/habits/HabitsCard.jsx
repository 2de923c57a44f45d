export const HabitsCard = () => null;
