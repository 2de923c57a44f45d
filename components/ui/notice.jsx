import { View } from 'react-native';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

/** A card that says one thing. Its children are the buttons that answer it. */
export function Notice({ title, text, icon = 'info', tone = 'tint', children, ...props }) {
	return (
		<Card {...props}>
			<View className="flex-row gap-3">
				<Icon name={icon} tone={tone} />
				<View className="flex-1 gap-1">
					{title && <Text variant="strong">{title}</Text>}
					{text && <Text>{text}</Text>}
				</View>
			</View>
			{children && <View className="flex-row flex-wrap gap-2">{children}</View>}
		</Card>
	);
}
