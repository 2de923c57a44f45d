import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';

/** A problem over its remedy, in one row that is also the button. */
export function ProblemBanner({ problem: { name, remedy, mend }, onHide }) {
	const { t } = useWording();
	const title = t(`reminders.problems.${name}`);
	const Frame = mend ? Tap : View;
	const control = mend && {
		onPress: mend,
		'aria-label': t('common.labelled', { label: title, value: remedy }),
	};
	return (
		<View className="flex-row items-center rounded-lg bg-card">
			<Frame className="flex-1 flex-row items-center gap-3 px-4 py-2" {...control}>
				<Icon name={name === 'late' ? 'clock' : 'bell-off'} tone="warning" />
				<View className="flex-1">
					<Text className="font-medium">{title}</Text>
					<Text variant={mend ? 'label' : 'small'} tone={mend ? 'tint' : 'muted'}>
						{remedy}
					</Text>
				</View>
			</Frame>
			{onHide && <IconButton icon="x" tone="muted" label={t('reminders.hide')} onPress={onHide} />}
		</View>
	);
}
