import { useState } from 'react';

import { EpisodeRow } from '@/components/episodes/EpisodeRow';
import { StayRow } from '@/components/episodes/StayRow';
import { TitledCard } from '@/components/ui/card';
import { lazyComponent } from '@/components/ui/lazy';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { dayAndTimeOf } from '@/lib/care/appointments';
import { sortedBy } from '@/lib/lists';
import { spansInRange } from '@/lib/spans';
import { AppointmentRow } from './AppointmentRow';

const EpisodeSheet = lazyComponent(() => import('@/components/episodes/EpisodeSheet'));
const StaySheet = lazyComponent(() => import('@/components/episodes/StaySheet'));
const AppointmentSheet = lazyComponent(() => import('./AppointmentSheet'));

/** The episodes, hospital stays and visits of one day. */
export function DayCare({ day }) {
	const { t, today } = useWording();
	const episodes = useRecords('episodes');
	const stays = useRecords('hospitalStays');
	const visits = useRecords('appointments').filter(
		(visit) => visit.status !== 'cancelled' && dayAndTimeOf(visit).day === day,
	);
	const [opened, setOpened] = useState(null);

	// What is ongoing has only lasted until today.
	const covering = (spans) =>
		spans && day <= today ? spansInRange(spans, { from: day, to: day }) : [];
	const rows = [
		{ records: covering(episodes), icon: 'flag', Row: EpisodeRow, Sheet: EpisodeSheet },
		{ records: covering(stays), icon: 'home', Row: StayRow, Sheet: StaySheet },
		{
			records: sortedBy(visits, ({ at }) => at),
			icon: 'calendar',
			Row: AppointmentRow,
			Sheet: AppointmentSheet,
		},
	].flatMap(({ records, icon, Row, Sheet }) =>
		records.map((record) => (
			<Row
				key={record.id}
				record={record}
				icon={icon}
				className="px-0 py-1"
				onPress={() => setOpened({ record, Sheet })}
			/>
		)),
	);

	return (
		<>
			{rows.length > 0 && (
				<TitledCard title={t('care.dayTitle')} icon="users">
					{rows}
				</TitledCard>
			)}
			{opened && <opened.Sheet record={opened.record} onClose={() => setOpened(null)} />}
		</>
	);
}
