import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';

import { LazyEntrySheet } from '@/components/journal/LazyEntrySheet';
import { LazyLogSheet } from '@/components/symptoms/LazyLogSheet';
import { AddButton } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { lazyComponent } from '@/components/ui/lazy';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/useWording';

const SHEETS = {
	journal: { icon: 'edit-3', Sheet: LazyEntrySheet },
	symptom: { icon: 'activity', Sheet: LazyLogSheet },
	episode: {
		icon: 'flag',
		Sheet: lazyComponent(() => import('@/components/episodes/EpisodeSheet')),
	},
};

/** It sits in the header: floating, it would cover the column of Taken buttons. */
export function QuickAddButton({ shown, show }) {
	const { t } = useWording();
	const isOpen = shown === 'menu';
	return (
		<AddButton
			className="mr-2"
			icon={isOpen ? 'x' : 'plus'}
			label={t('today.quickAdd')}
			aria-expanded={isOpen}
			onPress={() => show(isOpen ? null : 'menu')}
		/>
	);
}

/** The menu is not a sheet, since iOS cannot close one and open the next at the same moment. */
export function QuickAdd({ shown, show }) {
	const { t } = useWording();
	const isOpen = shown === 'menu';
	const ChosenSheet = SHEETS[shown]?.Sheet;
	const close = () => show(null);
	useFocusEffect(
		useCallback(() => {
			if (!isOpen || Platform.OS !== 'android') return;
			const back = BackHandler.addEventListener('hardwareBackPress', () => {
				show(null);
				return true;
			});
			return () => back.remove();
		}, [isOpen, show]),
	);

	return (
		<>
			{isOpen && (
				<View
					className="absolute inset-0 bg-scrim p-4"
					onStartShouldSetResponder={() => true}
					onResponderRelease={close}
				>
					<ScrollView className="grow-0">
						<RowGroup>
							{Object.entries(SHEETS).map(([kind, { icon }]) => (
								<Row
									key={kind}
									icon={icon}
									title={t(`today.add.${kind}`)}
									onPress={() => show(kind)}
								/>
							))}
							<Row
								icon="target"
								title={t('today.add.steadiness')}
								href="/steadiness"
								onPress={close}
							/>
						</RowGroup>
					</ScrollView>
				</View>
			)}
			{ChosenSheet && <ChosenSheet onClose={close} />}
		</>
	);
}
