import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { shapePath } from '@/lib/charts/geometry';
import { Drawing } from './Drawing';

const SIZE = 14;

/** What the marks mean: `items` of `{ label, shape?, tone }`. Children come first in the same row. */
export function Legend({ items, children }) {
	return (
		<View className="flex-row flex-wrap items-center gap-x-3">
			{children}
			{items.map(({ label, shape, tone }) => (
				<View key={label} className="max-w-full flex-row items-center gap-1">
					{shape && (
						<Drawing
							width={SIZE}
							height={SIZE}
							paths={[{ d: shapePath(shape, SIZE / 2, SIZE / 2, 4.5), fill: tone }]}
						/>
					)}
					<Text variant="caption" tone="muted" className="shrink">
						{label}
					</Text>
				</View>
			))}
		</View>
	);
}
