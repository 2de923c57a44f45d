// Samples are `{ x, y }` in points from the pad's top left corner.
import { LONGEST_MS, PAD_SIZE } from '@/constants/steadiness';

const FEWEST_SAMPLES = 60;

export const CENTRE = { x: PAD_SIZE / 2, y: PAD_SIZE / 2 };

const TURNS = 3;
const OUTER_RADIUS = 126;
const SEGMENTS = 300;

/** From the centre outwards, with its points about equally far apart. */
export const SPIRAL = Array.from({ length: SEGMENTS + 1 }, (_, index) => {
	const share = Math.sqrt(index / SEGMENTS);
	const angle = share * TURNS * 2 * Math.PI;
	const radius = share * OUTER_RADIUS;
	return { x: CENTRE.x + radius * Math.cos(angle), y: CENTRE.y + radius * Math.sin(angle) };
});

// The spiral counts as traced when samples fall beside most of its equal stretches.
const STRETCHES = 20;
const FEWEST_STRETCHES = 16;

function squaredDistanceToSegment({ x, y }, from, to) {
	const dx = to.x - from.x;
	const dy = to.y - from.y;
	const along = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy);
	const share = Math.min(1, Math.max(0, along));
	return (x - from.x - share * dx) ** 2 + (y - from.y - share * dy) ** 2;
}

function nearestOnSpiral(sample) {
	let squared = Infinity;
	let segment = 0;
	for (let index = 0; index < SEGMENTS; index++) {
		const candidate = squaredDistanceToSegment(sample, SPIRAL[index], SPIRAL[index + 1]);
		if (candidate >= squared) continue;
		squared = candidate;
		segment = index;
	}
	return { squared, stretch: Math.floor((segment * STRETCHES) / SEGMENTS) };
}

/** 100 − min(100, 4 × the root mean square distance), as a whole number. */
function resultOf(squaredDistances) {
	const sampleCount = squaredDistances.length;
	const rms = Math.sqrt(squaredDistances.reduce((sum, squared) => sum + squared, 0) / sampleCount);
	return { score: Math.round(100 - Math.min(100, rms * 4)), sampleCount };
}

/** `{ score, sampleCount }`, or `{ rejection }`: `lifted` too soon, or a spiral left `unfinished`. */
export function judgeAttempt({ mode, samples, elapsedMs }) {
	if (samples.length < FEWEST_SAMPLES) return { rejection: 'lifted' };
	if (mode === 'hold') {
		if (elapsedMs < LONGEST_MS.hold) return { rejection: 'lifted' };
		return resultOf(samples.map(({ x, y }) => (x - CENTRE.x) ** 2 + (y - CENTRE.y) ** 2));
	}
	const nearest = samples.map(nearestOnSpiral);
	const traced = new Set(nearest.map(({ stretch }) => stretch));
	if (traced.size < FEWEST_STRETCHES) return { rejection: 'unfinished' };
	return resultOf(nearest.map(({ squared }) => squared));
}
