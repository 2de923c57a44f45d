import { useData } from '@/store/data';
import { selectLockIsOn, useLock } from '@/store/lock';

/** `isConcealed` while nothing may be seen or heard; `isLocked` when that needs the owner to end. */
export function useConcealment() {
	const isOn = useData(selectLockIsOn);
	const isLocked = useLock((lock) => isOn && lock.isLocked);
	const isAway = useLock((lock) => isOn && lock.isAway);
	return { isLocked, isConcealed: isLocked || isAway };
}
