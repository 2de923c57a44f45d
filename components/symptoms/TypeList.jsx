import { View } from 'react-native';

import { Sparkline } from '@/components/charts/Sparkline';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useLatestLogs } from '@/hooks/useLogHistory';
import { useRecords } from '@/hooks/useRecords';
import { useRecentLogs } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { SCALES } from '@/lib/charts/scales';
import { lastDays } from '@/lib/days';
import { dayText } from '@/lib/format';
import { sortedBy } from '@/lib/lists';
import { loggedDays, severityPoints } from '@/lib/symptoms/days';
import { figuresText, severityFigures } from '@/lib/symptoms/figures';
import { byUse, countUses } from '@/lib/symptoms/names';

const TREND_DAYS = 14;

function TypeRow({ type, status, range, points }) {
	const { t, format } = useWording();
	const trend = figuresText(severityFigures(points), range, { t, format });
	return (
		<Tap
			href={`/symptoms/${encodeURIComponent(type.id)}`}
			aria-label={[type.name, status, !type.archived && trend].filter(Boolean).join('. ')}
			className="min-h-14 flex-row items-center gap-3 px-4 py-3"
		>
			<View className="flex-1 flex-row flex-wrap items-center gap-x-3">
				<View className="shrink grow basis-[8rem] gap-0.5">
					<Text className="font-medium">{type.name}</Text>
					<Text variant="small" tone="muted">
						{status}
					</Text>
				</View>
				{!type.archived && <Sparkline range={range} points={points} scale={SCALES.zeroToTen} />}
			</View>
			<Icon name="chevron-right" tone="outline" size={20} />
		</Tap>
	);
}

/** Each symptom type with its last log and its last two weeks: the most used first, archived last. */
export function TypeList({ types }) {
	const { t, format, today } = useWording();
	const range = lastDays(TREND_DAYS, today);
	const logs = useRecentLogs() ?? [];
	const days = loggedDays({ logs, clearDays: useRecords('clearDays', range) ?? [] }, range);
	const { latest, isSearching } = useLatestLogs(
		types.filter(({ archived }) => !archived).map(({ id }) => id),
	);

	function statusOf({ id, archived }) {
		const log = latest.get(id);
		if (archived) return t('symptoms.names.archived');
		if (!log) return t(isSearching ? 'common.loading' : 'symptoms.list.noLogs');
		return `${dayText(log.day, today, { t, format })} · ${log.severity}/10`;
	}

	const ordered = sortedBy(
		byUse('symptomTypes', types, countUses(logs), t),
		(type) => type.archived,
	);
	return (
		<RowGroup>
			{ordered.map((type) => (
				<TypeRow
					key={type.id}
					type={type}
					status={statusOf(type)}
					range={range}
					points={severityPoints(days, type.id)}
				/>
			))}
		</RowGroup>
	);
}
