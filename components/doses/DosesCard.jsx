export const DosesCard = () => null;
