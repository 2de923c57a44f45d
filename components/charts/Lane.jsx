import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { lanePath } from '@/lib/charts/geometry';
import { Drawing } from './Drawing';
import { Legend } from './Legend';

const HEIGHT = 16;

/** A labelled row of marks under the plot, on the same time axis `x`. */
export function Lane({ lane, x }) {
	const { label, tone = 'series2', legend = [] } = lane;
	return (
		<View className="pt-1.5">
			<Legend items={legend.map((item) => ({ ...item, tone }))}>
				<Text variant="caption" className="shrink font-medium">
					{label}
				</Text>
			</Legend>
			<Drawing
				width={x.width}
				height={HEIGHT}
				paths={[
					{ d: `M0 ${HEIGHT / 2}H${x.width}`, stroke: 'separator' },
					{ d: lanePath(lane, x, HEIGHT / 2), fill: tone },
				]}
			/>
		</View>
	);
}
