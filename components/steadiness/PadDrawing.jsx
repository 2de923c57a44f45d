import { View } from 'react-native';

import { Drawing } from '@/components/charts/Drawing';
import { PAD_SIZE } from '@/constants/steadiness';
import { shapePath } from '@/lib/charts/geometry';
import { CENTRE, SPIRAL } from '@/lib/steadiness/score';

const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' };

const circle = ({ x, y }, radius) => shapePath('circle', x, y, radius);
const line = (points) =>
	points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');

const FIGURES = {
	hold: [
		{ d: circle(CENTRE, 64), fill: 'wash', stroke: 'tint', strokeWidth: 3 },
		// The finger hides the centre, so these lines show where it is.
		{ d: `M${CENTRE.x} 32V${PAD_SIZE - 32}M32 ${CENTRE.y}H${PAD_SIZE - 32}`, stroke: 'outline' },
		{ d: circle(CENTRE, 14), fill: 'tint' },
	],
	spiral: [
		{ d: line(SPIRAL), stroke: 'outline', strokeWidth: 5, ...ROUND },
		{ d: circle(SPIRAL.at(-1), 8), fill: 'card', stroke: 'tint', strokeWidth: 3 },
		{ d: circle(CENTRE, 12), fill: 'tint' },
	],
};

/** The target or the spiral, and the finger's trail over it. */
export function PadDrawing({ mode, trail }) {
	const paths = [...FIGURES[mode], { d: line(trail), stroke: 'tint', strokeWidth: 3, ...ROUND }];
	return (
		<View aria-hidden style={{ pointerEvents: 'none' }}>
			<Drawing width={PAD_SIZE} height={PAD_SIZE} paths={paths} />
		</View>
	);
}
