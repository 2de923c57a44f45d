import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useWording } from '@/hooks/useWording';
import { Icon } from './icon';
import { Text } from './text';

/** Says what belongs here and what to do next. Its children are that action. */
export function EmptyState({ icon, title, text, children }) {
	return (
		<View className="items-center gap-2 px-4 py-10">
			<View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-card">
				<Icon name={icon} size={28} />
			</View>
			<Text variant="heading" className="text-center">
				{title}
			</Text>
			{text && (
				<Text tone="muted" className="text-center">
					{text}
				</Text>
			)}
			{children && <View className="mt-2 max-w-full gap-2">{children}</View>}
		</View>
	);
}

export function Loading() {
	const { t } = useWording();
	const colors = useColors();
	return (
		<ActivityIndicator aria-label={t('common.loading')} color={colors.muted} className="py-10" />
	);
}
