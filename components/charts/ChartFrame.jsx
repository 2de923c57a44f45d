import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** Makes its children one image whose name is `summary`, which is also written below them. */
export function ChartFrame({ summary, children }) {
	return (
		<View accessible role="img" aria-label={summary} className="gap-3">
			<View aria-hidden className="gap-3">
				{children}
			</View>
			<Text variant="small">{summary}</Text>
		</View>
	);
}
