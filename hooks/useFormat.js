import { useLanguage } from '@/store/language';

export const useFormat = () => useLanguage((state) => state.format);
