import { View } from 'react-native';

import { seriesPaths, timeAxis, valueAxis } from '@/lib/charts/geometry';
import { Drawing } from './Drawing';

const WIDTH = 84;
const HEIGHT = 44;

/** Small bars without axes, for a row whose text says the same. */
export function Sparkline({ range, points, scale }) {
	const y = valueAxis(scale, HEIGHT);
	const { fill } = seriesPaths({ points, kind: 'bars' }, timeAxis(range, WIDTH), y);
	return (
		<View aria-hidden>
			<Drawing
				width={WIDTH}
				height={HEIGHT}
				paths={[
					{ d: `M0 ${y(scale[0])}H${WIDTH}`, stroke: 'outline' },
					{ d: fill, fill: 'series1' },
				]}
			/>
		</View>
	);
}
