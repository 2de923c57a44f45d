import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** A whole row that is a checkbox. */
export function CheckRow({ title, detail, isChecked, className, onPress }) {
	return (
		<Tap
			role="checkbox"
			aria-checked={isChecked}
			aria-label={detail ? `${title}, ${detail}` : title}
			onPress={onPress}
			className={cn('min-h-14 flex-row items-center gap-3 py-2', className)}
		>
			<View
				className={cn(
					'h-7 w-7 items-center justify-center rounded-full border-2',
					isChecked ? 'border-primary bg-primary' : 'border-outline',
				)}
			>
				{isChecked && <Icon name="check" tone="on-primary" size={18} />}
			</View>
			<View className="flex-1">
				<Text>{title}</Text>
				{Boolean(detail) && (
					<Text variant="small" tone="muted">
						{detail}
					</Text>
				)}
			</View>
		</Tap>
	);
}
