import { RecordSheet } from '@/components/records/RecordSheet';
import { Card, TitledCard } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice';
import { Bound } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { HANDS } from '@/constants/steadiness';
import { useChartRange } from '@/hooks/useChartRange';
import { useDeviceValue } from '@/hooks/useProfile';
import { useWording } from '@/hooks/useWording';
import { steadinessSessionForm } from '@/schemas/steadinessSession';
import { confirmByTouch } from '@/services/haptics';
import { addSteadinessSession } from '@/store/steadiness';
import { HistoryChart } from './HistoryChart';

/** Edits a stored `record`, or saves the `result` that has just been measured. */
export default function SessionSheet({ record, result, onSaved, onClose }) {
	const { t, format } = useWording();
	const { range } = useChartRange('steadiness');
	const lastHand = useDeviceValue('steadinessHand') ?? 'right';
	const { score, mode } = record ?? result;

	async function saveResult(fields) {
		await addSteadinessSession({ ...result, ...fields });
		confirmByTouch();
		onSaved();
	}

	return (
		<RecordSheet
			collection="steadinessSessions"
			strings="steadiness.session"
			record={record}
			schema={steadinessSessionForm}
			values={{ hand: lastHand, note: '', ...record }}
			startsUnsaved={!record}
			onSave={result && saveResult}
			onClose={onClose}
		>
			<Card className="items-center gap-1">
				<Text variant="title" className="text-center">
					{t('steadiness.scoreIs', { score: format.number(score, 0) })}
				</Text>
				<Text variant="small" tone="muted" className="text-center">
					{t('steadiness.meaning')}
				</Text>
			</Card>
			<Bound
				name="hand"
				input={ChoiceField}
				fills
				label={t('steadiness.hand')}
				options={HANDS.map((value) => ({ value, label: t(`steadiness.hands.${value}`) }))}
			/>
			<Bound name="note" input={TextField} multiline label={t('care.note')} />
			{result && (
				<TitledCard title={t('steadiness.history')}>
					<HistoryChart mode={mode} range={range} />
				</TitledCard>
			)}
		</RecordSheet>
	);
}
