import AsyncStorage from '@react-native-async-storage/async-storage';

export const listKeys = () => AsyncStorage.getAllKeys();
export const writeValues = (entries) => AsyncStorage.multiSet(entries);
export const removeValues = (keys) => AsyncStorage.multiRemove(keys);

/** The text under each key, or null where there is none. */
export async function readValues(keys) {
	const found = new Map(await AsyncStorage.multiGet(keys));
	return keys.map((key) => found.get(key) ?? null);
}

/** A phone runs one copy of the app, so it is always the only writer. */
export async function becomeOnlyWriter() {}
