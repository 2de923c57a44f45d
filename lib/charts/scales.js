// A scale is its list of ticks, lowest first.
export const SCALES = {
	zeroToTen: [0, 2, 4, 6, 8, 10],
	oneToFive: [1, 2, 3, 4, 5],
	zeroToHundred: [0, 25, 50, 75, 100],
};

/** Round ticks that hold all of `values`, for measures that have no fixed scale. */
export function scaleAround(values) {
	if (!values.length) return [0, 1];
	const low = Math.min(...values);
	const high = Math.max(...values);
	const margin = (high - low || Math.abs(high) || 1) / 10;
	const bottom = low >= 0 ? Math.max(0, low - margin) : low - margin;
	const top = high + margin;

	const roughStep = (top - bottom) / 4;
	const magnitude = 10 ** Math.floor(Math.log10(roughStep));
	const step = [1, 2, 5, 10].find((factor) => factor * magnitude >= roughStep) * magnitude;
	const first = Math.floor(bottom / step);
	return Array.from({ length: Math.ceil(top / step) - first + 1 }, (_, index) =>
		Number(((first + index) * step).toPrecision(15)),
	);
}
