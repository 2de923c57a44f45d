import { useToday } from './useClock';
import { useRecords } from './useRecords';

export function useHabitLogsToday() {
	const today = useToday();
	return useRecords('habitLogs', { from: today, to: today }) ?? [];
}
