import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useWording } from '@/hooks/useWording';
import { useLanguage } from '@/store/language';
import { unlock, useLock } from '@/store/lock';

export default function LockScreen() {
	const { t } = useWording();
	const hasStrings = useLanguage(({ language }) => Boolean(language));
	const wasRefused = useLock((lock) => lock.wasRefused);
	useEffect(() => Keyboard.dismiss(), []);

	if (!hasStrings) return null;
	return (
		<View className="absolute inset-0 bg-background">
			<ScrollView contentContainerClassName="grow justify-center p-4">
				<EmptyState icon="lock" title={t('lock.locked')} text={wasRefused && t('lock.howToUnlock')}>
					<Button large className="px-12" label={t('lock.unlock')} onPress={unlock} />
				</EmptyState>
			</ScrollView>
		</View>
	);
}
