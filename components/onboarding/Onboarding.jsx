import { router } from 'expo-router';
import { useState } from 'react';

import { ReminderPermissionCard } from '@/components/reminders/ReminderPermissionCard';
import { PlainPage } from '@/components/shell/PlainPage';
import { Button } from '@/components/ui/button';
import { ChoiceField } from '@/components/ui/choice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { LANGUAGE_OPTIONS } from '@/constants/profile';
import { useWording } from '@/hooks/useWording';
import { readProblem } from '@/schemas/problem';
import { profileSchema } from '@/schemas/profile';
import { applyLanguage, useLanguage } from '@/store/language';
import { finishOnboarding } from '@/store/profile';

export default function Onboarding() {
	const { t } = useWording();
	const locale = useLanguage((state) => state.language);
	const [typedName, setTypedName] = useState('');
	const name = profileSchema.shape.displayName.safeParse(typedName);

	async function start() {
		if (!name.success) return false;
		await finishOnboarding({ locale, displayName: name.data });
		router.replace('/');
	}

	return (
		<PlainPage
			title={t('onboarding.title')}
			footer={<Button large label={t('onboarding.start')} onPress={start} />}
		>
			<Text tone="muted" className="-mt-3">
				{t('onboarding.intro')}
			</Text>
			<ChoiceField
				fills
				label={t('onboarding.language')}
				options={LANGUAGE_OPTIONS}
				value={locale}
				onChange={(chosen) => void applyLanguage(chosen)}
			/>
			<Notice icon="lock" title={t('onboarding.privacyTitle')} text={t('onboarding.privacy')} />
			<ReminderPermissionCard />
			<TextField
				label={t('onboarding.name')}
				value={typedName}
				onChange={setTypedName}
				error={name.error && t(...readProblem(name.error.issues[0].message))}
			/>
			<Text variant="small" tone="muted">
				{t('onboarding.newPhone')}
			</Text>
		</PlainPage>
	);
}
