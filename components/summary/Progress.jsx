import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/useColors';
import { useWording } from '@/hooks/useWording';
import { announce } from '@/services/screenReader';

/** Takes the place of the button that started the work. Cancel is lower, clear of a double tap. */
export function Progress({ label, share, hint, onCancel }) {
	const { t } = useWording();
	const colors = useColors();
	useEffect(() => {
		announce(label);
	}, [label]);

	return (
		<View className="gap-3">
			<View className="flex-row items-center gap-2">
				<Text variant="strong" className="flex-1">
					{label}
				</Text>
				<ActivityIndicator aria-hidden color={colors.muted} />
			</View>
			<ProgressBar share={share} label={label} />
			<Text variant="small" tone="muted">
				{hint}
			</Text>
			<Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
		</View>
	);
}
