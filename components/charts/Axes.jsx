// Labels are text and not SVG, so that they follow the system's text size.
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';

/** A label's height at the usual text size. */
export const LINE_HEIGHT = 18;

/** The scale's numbers beside the plot. `onLineHeight` reports how tall they turned out. */
export function ValueLabels({ scale, y, lineHeight, onLineHeight }) {
	const { format } = useWording();
	const labels = scale.map((tick) => format.number(tick));
	const longest = labels.reduce((best, label) => (label.length > best.length ? label : best));
	return (
		<View className="mr-2">
			{/* Unseen: it gives the column its width. */}
			<Text
				variant="caption"
				className="opacity-0"
				onLayout={({ nativeEvent }) => onLineHeight(nativeEvent.layout.height)}
			>
				{longest.replace(/\d/g, '0')}
			</Text>
			{scale.map((tick, index) => (
				<Text
					key={tick}
					variant="caption"
					tone="muted"
					className="absolute -left-2 right-0 text-right"
					style={{ top: y(tick) - lineHeight / 2 }}
				>
					{labels[index]}
				</Text>
			))}
		</View>
	);
}

/** The dates under the plot, each centred on its tick. */
export function TimeLabels({ ticks, x, lineHeight }) {
	return (
		<View style={{ height: lineHeight }}>
			{ticks.map((tick) => (
				<Text
					key={tick.day}
					variant="caption"
					tone="muted"
					className="absolute text-center"
					style={{ left: x.middle(tick) - tick.width / 2, width: tick.width }}
				>
					{tick.label}
				</Text>
			))}
		</View>
	);
}
