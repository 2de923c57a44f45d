// The two single records: `profile` travels in a backup, `device` stays on this phone.
import { PROFILE_DEFAULTS } from '@/constants/profile';
import { COMMON_SHELF } from '@/lib/shelves';
import { transact, useData } from './data';

const NO_DEVICE_STATE = {};

const single = (state, collection) => state.shelves[collection][COMMON_SHELF]?.[0];

/** Undefined until onboarding is done. */
export const selectProfile = (state) => single(state, 'profile');
export const selectDevice = (state) => single(state, 'device') ?? NO_DEVICE_STATE;

export const getProfile = () => selectProfile(useData.getState());
export const getDevice = () => selectDevice(useData.getState());

/** Changes some fields of `profile` or `device` as part of a larger transaction. */
export async function patchSingle({ read, put }, collection, fields) {
	const [current] = await read(collection);
	return put(collection, { ...current, ...fields });
}

export const updateProfile = (fields) =>
	transact((transaction) => patchSingle(transaction, 'profile', fields));

export const updateDevice = (fields) =>
	transact((transaction) => patchSingle(transaction, 'device', fields));

export const finishOnboarding = (fields) => updateProfile({ ...PROFILE_DEFAULTS, ...fields });
