import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { nameKey } from '@/lib/text';
import { deleteAll } from '@/store/deleteAll';

export function DeleteAllSheet({ onClose }) {
	const { t } = useWording();
	const [typed, setTyped] = useState('');
	const [wasTried, setTried] = useState(false);
	const word = t('settings.deleteAll.word');
	const matches = nameKey(typed) === nameKey(word);

	return (
		<Sheet title={t('settings.deleteAll.title')} onClose={onClose}>
			<Notice
				icon="alert-triangle"
				tone="destructive"
				title={t('settings.deleteAll.warning')}
				text={t('settings.deleteAll.details')}
			/>
			<TextField
				label={t('settings.deleteAll.field', { word })}
				value={typed}
				onChange={setTyped}
				autoCapitalize="characters"
				autoCorrect={false}
				error={wasTried && !matches && t('settings.deleteAll.mismatch', { word })}
			/>
			<Button
				variant="destructive"
				label={t('settings.deleteAll.confirm')}
				onPress={() => (matches ? deleteAll() : setTried(true))}
			/>
		</Sheet>
	);
}
