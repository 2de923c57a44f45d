import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/**
 * Makes its children one image whose name is `summary`, which is also written below them.
 * If the summary has a line break, the line before it stands out.
 */
export function ChartFrame({ summary, children }) {
	const [lead, ...rest] = summary.split('\n');
	return (
		<View accessible role="img" aria-label={[lead, ...rest].join(' ')} className="gap-3">
			<View aria-hidden className="gap-3">
				{children}
			</View>
			<Text variant="small" className={rest.length > 0 && 'font-semibold'}>
				{lead}
				{rest.length > 0 && (
					<Text variant="small" tone="muted" className="font-normal">{`\n${rest.join('\n')}`}</Text>
				)}
			</Text>
		</View>
	);
}
