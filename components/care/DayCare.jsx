export const DayCare = () => null;
