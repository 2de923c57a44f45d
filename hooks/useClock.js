import { useClock } from '@/store/clock';

/** Milliseconds, renewed each minute and on return to the app. */
export const useNow = () => useClock((clock) => clock.now);

export const useToday = () => useClock((clock) => clock.today);
