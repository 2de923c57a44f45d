/** French and Italian have a `_many` form for whole millions. It reads like `_other` here. */
export function withManyForms(strings) {
	const entries = Object.entries(strings).flatMap(([key, value]) => {
		if (typeof value !== 'string') return [[key, withManyForms(value)]];
		return key.endsWith('_other')
			? [
					[key, value],
					[key.replace(/other$/, 'many'), value],
				]
			: [[key, value]];
	});
	return Object.fromEntries(entries);
}
