export const PremiumSettings = () => null;
