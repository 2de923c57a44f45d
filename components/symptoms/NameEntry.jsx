import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { readProblem } from '@/schemas/problem';
import { listName } from '@/schemas/symptoms';
import { showFailure } from '@/store/messages';

/** Asks for one name, in place. `onSubmit(name)` resolves with false when the name is taken. */
export function NameEntry({ label, initialName = '', submitLabel, onSubmit, onClose }) {
	const { t } = useWording();
	const [typed, setTyped] = useState(initialName);
	const [error, setError] = useState(null);

	function refuse(message) {
		setError(message);
		return false;
	}

	async function submit() {
		const checked = listName.safeParse(typed);
		if (!checked.success) return refuse(t(...readProblem(checked.error.issues[0].message)));
		if ((await onSubmit(checked.data)) === false) return refuse(t('errors.nameTaken'));
		onClose();
	}

	return (
		<View className="gap-2 rounded-lg bg-card p-3">
			<TextField
				autoFocus
				label={label}
				value={typed}
				error={error}
				returnKeyType="done"
				onChange={(text) => {
					setTyped(text);
					setError(null);
				}}
				onSubmitEditing={() => submit().catch(showFailure)}
			/>
			<View className="flex-row flex-wrap justify-end gap-2">
				<Button variant="plain" label={t('common.cancel')} onPress={onClose} />
				<Button variant="secondary" label={submitLabel} onPress={submit} />
			</View>
		</View>
	);
}
