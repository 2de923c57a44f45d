import { View } from 'react-native';

import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

/**
 * A record or a destination: a title, `details` lines, and an `aside` such as a badge. It is a
 * card on its own, or one line of a RowGroup, and a control when it has `href` or `onPress`.
 */
export function Row({ title, details = [], icon, aside, children, className, ...control }) {
	const isControl = Boolean(control.href ?? control.onPress);
	const Frame = isControl ? Tap : View;
	return (
		<Frame
			className={cn('min-h-14 flex-row items-center gap-3 rounded-lg bg-card px-4 py-3', className)}
			{...control}
		>
			{icon && <Icon name={icon} />}
			<View className="flex-1 gap-0.5">
				<View className="flex-row flex-wrap items-center justify-between gap-x-3">
					<Text className="shrink font-medium">{title}</Text>
					{aside}
				</View>
				{details.filter(Boolean).map((line, index) => (
					<Text key={index} variant="small" tone="muted">
						{line}
					</Text>
				))}
				{children}
			</View>
			{isControl && <Icon name="chevron-right" tone="outline" size={20} />}
		</Frame>
	);
}
