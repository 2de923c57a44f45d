import { useState } from 'react';

import { RangeControl } from '@/components/charts/RangeControl';
import { Note } from '@/components/records/Note';
import { RecordList } from '@/components/records/RecordList';
import { RowGroup, TitledCard } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice';
import { lazyComponent } from '@/components/ui/lazy';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MODES } from '@/constants/steadiness';
import { useChartRange } from '@/hooks/useChartRange';
import { useHistory } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { timeOf } from '@/lib/days';
import { sortedBy } from '@/lib/lists';
import { joined } from '@/lib/records';
import { HistoryChart } from './HistoryChart';

const MODE_ICONS = { hold: 'target', spiral: 'rotate-cw' };

function SessionRow({ record: { mode, hand, score, day, time, at, note }, onPress }) {
	const { t, format } = useWording();
	return (
		<Row
			title={t('steadiness.scoreIs', { score: format.number(score, 0) })}
			details={[
				joined(t(`steadiness.modes.${mode}.name`), t(`steadiness.hands.${hand}`)),
				`${format.day(day)}, ${format.time(time ?? timeOf(at))}`,
			]}
			onPress={onPress}
		>
			<Note text={note} />
		</Row>
	);
}

const KIND = {
	strings: 'steadiness.session',
	icon: 'target',
	Row: SessionRow,
	Sheet: lazyComponent(() => import('./SessionSheet')),
};

function History({ latestMode }) {
	const { t } = useWording();
	const { days, range, chooseDays } = useChartRange('steadiness');
	const [mode, setMode] = useState(latestMode);
	return (
		<TitledCard title={t('steadiness.history')}>
			<ChoiceField
				fills
				hideLabel
				label={t('steadiness.mode')}
				options={MODES.map((value) => ({ value, label: t(`steadiness.modes.${value}.name`) }))}
				value={mode}
				onChange={setMode}
			/>
			<HistoryChart mode={mode} range={range} />
			<RangeControl value={days} onChange={chooseDays} />
		</TitledCard>
	);
}

export default function SteadinessScreen() {
	const { t } = useWording();
	const { records, loadOlder } = useHistory('steadinessSessions');
	const sessions = records && sortedBy(records, ({ at }) => at, { descending: true });
	const latest = sessions?.[0];
	return (
		<Screen title={t('common.places.steadiness')}>
			<RecordList
				kind={KIND}
				canAdd={false}
				sections={sessions && [{ name: 'list', records: sessions }]}
				// The chart fills the first screen, so the rows can follow it.
				initialNumToRender={2}
				onEndReached={loadOlder}
				header={
					<>
						<RowGroup>
							{MODES.map((mode) => (
								<Row
									key={mode}
									href={`/steadiness/${mode}`}
									icon={MODE_ICONS[mode]}
									title={t(`steadiness.modes.${mode}.start`)}
								/>
							))}
						</RowGroup>
						<Text variant="small" tone="muted" className="px-4">
							{t('steadiness.meaning')}
						</Text>
						{latest && <History key={latest.id} latestMode={latest.mode} />}
					</>
				}
			/>
		</Screen>
	);
}
