import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

/** A status as a word and a shape, so that it never rests on colour alone. */
export function Badge({ label, icon, tone = 'muted' }) {
	return (
		<View className="shrink flex-row items-center gap-1">
			<Icon name={icon} tone={tone} size={16} />
			<Text variant="label" tone={tone} className="shrink">
				{label}
			</Text>
		</View>
	);
}
