/** A Map from each key to its items, in their order. */
export function groupInto(items, keyOf) {
	const groups = new Map();
	for (const item of items) {
		const key = keyOf(item);
		const group = groups.get(key);
		if (group) group.push(item);
		else groups.set(key, [item]);
	}
	return groups;
}

export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** A sorted copy, by a key that compares with `<`: a number, a day or an instant. */
export function sortedBy(items, keyOf, { descending = false } = {}) {
	const before = descending ? 1 : -1;
	return items
		.map((item) => ({ item, key: keyOf(item) }))
		.sort((a, b) => (a.key === b.key ? 0 : a.key < b.key ? before : -before))
		.map(({ item }) => item);
}

/** The list with `value` added, or without it if it was there. */
export const toggled = (values, value) =>
	values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
