import { useState } from 'react';

import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice';
import { Row } from '@/components/ui/row';
import { LANGUAGE_OPTIONS, THEMES, VOLUME_UNITS } from '@/constants/profile';
import { useProfile } from '@/hooks/useProfile';
import { useWording } from '@/hooks/useWording';
import { updateProfile } from '@/store/profile';
import { NameSheet } from './NameSheet';

export function Preferences() {
	const { t } = useWording();
	const profile = useProfile();
	const [isNaming, setNaming] = useState(false);
	const optionsOf = (group, values) =>
		values.map((value) => ({ value, label: t(`settings.${group}.${value}`) }));
	const choices = {
		locale: LANGUAGE_OPTIONS,
		theme: optionsOf('themes', THEMES),
		unitVolume: optionsOf('units', VOLUME_UNITS),
	};

	return (
		<>
			<Row
				title={t('settings.name')}
				details={[profile.displayName ?? t('common.notSet')]}
				onPress={() => setNaming(true)}
			/>
			<Card className="gap-4">
				{Object.entries(choices).map(([field, options]) => (
					<ChoiceField
						key={field}
						fills
						label={t(`settings.${field}`)}
						options={options}
						value={profile[field]}
						onChange={(value) => updateProfile({ [field]: value })}
					/>
				))}
			</Card>
			{isNaming && <NameSheet name={profile.displayName} onClose={() => setNaming(false)} />}
		</>
	);
}
