import { useEffect } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { announce } from '@/services/screenReader';

export function Progress({ label, share }) {
	useEffect(() => {
		announce(label);
	}, [label]);
	return (
		<View className="gap-2">
			<Text variant="label" tone="muted">
				{label}
			</Text>
			<ProgressBar label={label} share={share} />
		</View>
	);
}
