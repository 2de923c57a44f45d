import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { adherenceOf } from '@/lib/medicines/adherence';
import { countsText, percentText } from '@/lib/medicines/wording';

/** The adherence of `doses`, always with its counts. They are null while they load. */
export function AdherenceRow({ label, doses }) {
	const wording = useWording();
	const adherence = adherenceOf(doses ?? [], useNow());
	return (
		<View accessible>
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text className="shrink">{label}</Text>
				<Text variant="heading">{doses ? percentText(adherence, wording) : '…'}</Text>
			</View>
			<Text variant="small" tone="muted">
				{doses ? countsText(adherence, wording) : wording.t('common.loading')}
			</Text>
		</View>
	);
}
