const READ_LIMIT_BYTES = 2 * 1024 * 1024;
const TOTAL_LIMIT_BYTES = 256 * 1024 * 1024;

/** What is on the device, and the faults that a test asks for. */
export const disk = {
	values: new Map(),
	bytesWritten: 0,
	/** Called before each single write or removal; throw to fail it. */
	beforeWrite: null,
	/** Called with each key and its value; throw, or return other text, to spoil the read. */
	onRead: null,
	reset() {
		Object.assign(disk, { values: new Map(), bytesWritten: 0, beforeWrite: null, onRead: null });
	},
};

function read(key) {
	const value = disk.values.get(key) ?? null;
	if (value && Buffer.byteLength(value) > READ_LIMIT_BYTES) {
		throw new Error('Row too big to fit into CursorWindow');
	}
	return disk.onRead ? disk.onRead(key, value) : value;
}

/** AsyncStorage with Android's size limits and, as on iOS, no atomic batches. */
export default {
	getAllKeys: async () => [...disk.values.keys()],
	multiGet: async (keys) => keys.map((key) => [key, read(key)]),
	async multiSet(entries) {
		let used = 0;
		for (const value of disk.values.values()) used += value.length;
		for (const [key, value] of entries) {
			disk.beforeWrite?.(key);
			used += value.length;
			if (used > TOTAL_LIMIT_BYTES) throw new Error('database or disk is full');
			disk.values.set(key, value);
			disk.bytesWritten += Buffer.byteLength(value);
		}
	},
	async multiRemove(keys) {
		for (const key of keys) {
			disk.beforeWrite?.(key);
			disk.values.delete(key);
		}
	},
};
