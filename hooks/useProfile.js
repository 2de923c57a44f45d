import { PROFILE_DEFAULTS } from '@/constants/profile';
import { useData } from '@/store/data';
import { selectDevice, selectProfile } from '@/store/profile';

export const useProfile = () => useData(selectProfile) ?? PROFILE_DEFAULTS;

/** One field of what this phone remembers outside backups. */
export const useDeviceValue = (field) => useData((state) => selectDevice(state)[field]);
