import { Bound, FormSheet } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { nameFormSchema } from '@/schemas/profile';
import { updateProfile } from '@/store/profile';

export function NameSheet({ name, onClose }) {
	const { t } = useWording();
	const form = useSchemaForm(nameFormSchema, { displayName: name ?? '' });
	return (
		<FormSheet
			title={t('settings.name')}
			form={form}
			onSave={({ displayName }) => updateProfile({ displayName })}
			onClose={onClose}
		>
			<Bound name="displayName" input={TextField} label={t('onboarding.name')} autoFocus />
		</FormSheet>
	);
}
