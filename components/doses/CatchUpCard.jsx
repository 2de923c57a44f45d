import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { updateDevice } from '@/store/profile';
import { doseName } from './AnswerRow';
import { answerAndReport } from './answers';

const distinct = (texts) => [...new Set(texts)];

/** What an answer covers: a single dose by name, or the days and the medicines. */
function scopeText(entries, wording) {
	if (entries.length === 1) return doseName(entries[0], wording);
	const days = distinct([entries[0].dose.day, entries.at(-1).dose.day]);
	const names = distinct(entries.map(({ medicine }) => medicine.name));
	return `${days.map(wording.format.shortDay).join(' – ')} · ${names.join(', ')}`;
}

export function CatchUpCard({ gap, onReview }) {
	const wording = useWording();
	const { t, today } = wording;
	const doses = gap.entries.map(({ dose }) => dose);
	const count = doses.length;
	// Kept as first shown, so that answering one of these below does not move its row.
	const [leftOut] = useState(gap.leftOut);
	const leftOutNames = leftOut.map((entry) => doseName(entry, wording)).join('; ');
	const exception =
		count > 1 && leftOut.length > 0 && t('doses.catchUp.leftOut', { doses: leftOutNames });
	const advice = gap.isWholeDayMissed && t('doses.catchUp.advice');

	function answerAll(status) {
		const result = [
			t(`doses.catchUp.${status}`, { count }),
			status === 'taken' ? exception : advice,
		];
		return answerAndReport(doses, status, result.filter(Boolean).join(' '), { onTime: doses });
	}

	const choices = [
		[t('doses.catchUp.all', { count }), () => answerAll('taken')],
		[t('doses.catchUp.none', { count }), () => answerAll('missed')],
		[t('doses.catchUp.byDay'), onReview],
		[t('common.later'), () => updateDevice({ catchUpPutOffOn: today })],
	];
	return (
		<Notice
			icon="help-circle"
			title={t('doses.catchUp.title', { count })}
			text={
				<>
					{scopeText(gap.entries, wording)}
					{exception && <Text variant="strong">{`\n${exception}`}</Text>}
				</>
			}
		>
			{advice && (
				<Text variant="small" className="w-full pb-1">
					{advice}
				</Text>
			)}
			{choices.map(([label, onPress]) => (
				<Button
					key={label}
					variant="secondary"
					className="grow px-3"
					label={label}
					onPress={onPress}
				/>
			))}
		</Notice>
	);
}
