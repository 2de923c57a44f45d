import { CENTRE, judgeAttempt, SPIRAL } from '../score';

const heldAt = (distance, count) => Array(count).fill({ x: CENTRE.x + distance, y: CENTRE.y });
const hold = (samples, elapsedMs = 10_000) => judgeAttempt({ mode: 'hold', samples, elapsedMs });
const trace = (samples) => judgeAttempt({ mode: 'spiral', samples, elapsedMs: 5000 });

test.each([
	[0, 100],
	[5, 80],
	[25, 0],
	[140, 0],
])('a hold %d points from the centre scores %d', (distance, score) => {
	expect(hold(heldAt(distance, 300))).toEqual({ score, sampleCount: 300 });
});

test('the distance is a root mean square, so brief jolts weigh more', () => {
	expect(hold([...heldAt(0, 225), ...heldAt(20, 75)]).score).toBe(60);
});

test('a hold needs 60 samples and its full ten seconds', () => {
	expect(hold(heldAt(0, 60)).score).toBe(100);
	expect(hold(heldAt(0, 59))).toEqual({ rejection: 'lifted' });
	expect(hold(heldAt(0, 290), 9700)).toEqual({ rejection: 'lifted' });
});

test('a spiral is scored by the distance to its line, between its points too', () => {
	const between = SPIRAL.slice(1).map(({ x, y }, index) => ({
		x: (x + SPIRAL[index].x) / 2,
		y: (y + SPIRAL[index].y) / 2,
	}));
	const fiveOutside = between.map(({ x, y }) => {
		const stretch = 1 + 5 / Math.hypot(x - CENTRE.x, y - CENTRE.y);
		return { x: CENTRE.x + (x - CENTRE.x) * stretch, y: CENTRE.y + (y - CENTRE.y) * stretch };
	});
	expect(trace(between).score).toBe(100);
	expect(trace(fiveOutside).score).toBe(80);
});

test('a spiral must be mostly traced', () => {
	expect(trace(SPIRAL.slice(0, 250)).score).toBe(100);
	expect(trace(SPIRAL.slice(0, 150))).toEqual({ rejection: 'unfinished' });
	expect(trace(heldAt(0, 300))).toEqual({ rejection: 'unfinished' });
});
