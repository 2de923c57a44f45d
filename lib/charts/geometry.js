// Turns days and values into SVG path data. A whole series or lane is one path, whatever its length.
import { dayFromNumber, dayNumber, daysBetween, lengthOf } from '../days';

/** Room above the highest and below the lowest value, so that marks there are whole. */
const INSET = 8;
const WIDEST_BAR = 24;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const round = (value) => Math.round(value * 10) / 10;
const at = (x, y) => `${round(x)} ${round(y)}`;

/** Each day of the range gets an equal slice of `width`. Items are `{ day, lastDay? }`. */
export function timeAxis(range, width) {
	const first = dayNumber(range.from);
	const length = lengthOf(range);
	const dayWidth = width / length;
	function edges({ day, lastDay }) {
		const start = dayNumber(day) - first;
		const end = (lastDay ? dayNumber(lastDay) - first : start) + 1;
		return [clamp(start, 0, length) * dayWidth, clamp(end, 0, length) * dayWidth];
	}
	return {
		width,
		dayWidth,
		edges,
		middle(item) {
			const [left, right] = edges(item);
			return (left + right) / 2;
		},
		dayAt: (x) => dayFromNumber(first + clamp(Math.floor(x / dayWidth), 0, length - 1)),
	};
}

/** The function from a value to its distance from the top. */
export function valueAxis(scale, height) {
	const low = scale[0];
	const high = scale.at(-1);
	return (value) => height - INSET - ((value - low) / (high - low)) * (height - 2 * INSET);
}

export const boxPath = (left, top, right, bottom) =>
	`M${at(left, top)}H${round(right)}V${round(bottom)}H${round(left)}Z`;

// Corners around a centre, in radii.
const OUTLINES = {
	square: '-.9,-.9 .9,-.9 .9,.9 -.9,.9',
	diamond: '0,-1.2 1.2,0 0,1.2 -1.2,0',
	triangle: '0,-1.1 1.1,1 -1.1,1',
	triangleDown: '-1.1,-1 1.1,-1 0,1.1',
	cross: '-1.1,-.7 -.7,-1.1 0,-.4 .7,-1.1 1.1,-.7 .4,0 1.1,.7 .7,1.1 0,.4 -.7,1.1 -1.1,.7 -.4,0',
	bar: '-1.2,-.6 1.2,-.6 1.2,.6 -1.2,.6',
	column: '-.6,-1.2 .6,-1.2 .6,1.2 -.6,1.2',
	dash: '-1.2,-.25 1.2,-.25 1.2,.25 -1.2,.25',
};
const CORNERS = Object.fromEntries(
	Object.entries(OUTLINES).map(([shape, outline]) => [
		shape,
		outline.split(' ').map((corner) => corner.split(',').map(Number)),
	]),
);

export function shapePath(shape, x, y, radius) {
	if (shape !== 'circle') {
		return `M${CORNERS[shape].map(([dx, dy]) => at(x + dx * radius, y + dy * radius)).join('L')}Z`;
	}
	const arc = `A${at(radius, radius)} 0 0 1 `;
	return `M${at(x - radius, y)}${arc}${at(x + radius, y)}${arc}${at(x - radius, y)}Z`;
}

function centredEdges([left, right], width) {
	const middle = (left + right) / 2;
	return [middle - width / 2, middle + width / 2];
}

export function spanEdges(span, x, narrowest = 3) {
	const edges = x.edges(span);
	return centredEdges(edges, Math.max(narrowest, edges[1] - edges[0]));
}

function barEdges(point, x) {
	const edges = x.edges(point);
	return centredEdges(edges, clamp((edges[1] - edges[0]) * 0.72, 1.5, WIDEST_BAR));
}

/** Bars from zero. A zero is a dot on the baseline, so that it never looks like a gap. */
function barsPath(points, x, y) {
	return points.map((point) => {
		const [left, right] = barEdges(point, x);
		return point.value === 0
			? shapePath('circle', (left + right) / 2, y(0), clamp((right - left) / 2, 1.6, 4))
			: boxPath(left, y(point.value), right, y(0));
	});
}

function dashesPath(points, x, y) {
	return points.map((point) => {
		const [left, right] = barEdges(point, x);
		return boxPath(left - 0.4, y(point.value) - 1.25, right + 0.4, y(point.value) + 1.25);
	});
}

const followsOn = (before, point) => daysBetween(before.lastDay ?? before.day, point.day) <= 1;

/** `{ fill, stroke }` path data for a series whose points are oldest first. See TimeChart. */
export function seriesPaths({ points, kind = 'line', shape = 'circle' }, x, y) {
	if (kind === 'bars') return { fill: barsPath(points, x, y).join(''), stroke: '' };
	if (kind === 'dashes') return { fill: dashesPath(points, x, y).join(''), stroke: '' };

	const radius = clamp(x.width / points.length / 3, 1.8, 4);
	const places = points.map((point) => [x.middle(point), y(point.value)]);
	const isJoined = (index) =>
		index > 0 && (kind === 'joined' || followsOn(points[index - 1], points[index]));
	return {
		fill: places.map((place) => shapePath(shape, ...place, radius)).join(''),
		stroke: places.map((place, index) => `${isJoined(index) ? 'L' : 'M'}${at(...place)}`).join(''),
	};
}

/** A lane's marks along the height `y`. Marks that would cover each other are drawn once. */
export function lanePath({ marks, shape: laneShape = 'circle', radius }, x, y) {
	const size = radius ?? clamp(x.dayWidth / 2, 2.6, 5);
	const paths = marks.map((mark) => {
		const shape = mark.shape ?? laneShape;
		if (shape !== 'bar') return shapePath(shape, Math.round(x.middle(mark)), y, size);
		const [left, right] = spanEdges(mark, x);
		return boxPath(left, y - 3, right, y + 3);
	});
	return [...new Set(paths)].join('');
}
