export const SymptomsCard = () => null;
