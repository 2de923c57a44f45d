import { View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { TimeChart } from '@/components/charts/TimeChart';
import { Badge } from '@/components/ui/badge';
import { Card, Separator } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { SCALES } from '@/lib/charts/scales';
import { timelineOf } from '@/lib/patterns/timeline';

/** One pair: its lift, the counts behind it and its timeline. `symptom` and `trigger` are names. */
export function PatternCard({ pair, days, symptom, trigger }) {
	const { t, format } = useWording();
	const { range, points, marks, highDays } = timelineOf(pair, days);
	const summary = t('patterns.timeline', {
		from: format.day(range.from),
		to: format.day(range.to),
		symptom,
		trigger,
		highDays: t('patterns.days', { count: highDays }),
		triggerDays: t('patterns.days', { count: marks.length }),
	});

	return (
		<Card>
			<View className="gap-1">
				<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
					<Heading variant="strong" className="shrink">
						{t('patterns.pair', { symptom, trigger })}
					</Heading>
					<Text variant="heading">{t('patterns.lift', { lift: format.number(pair.lift, 2) })}</Text>
				</View>
				<Text variant="small">{t('patterns.counts', { ...pair, trigger })}</Text>
				{pair.isEarly && <Badge icon="clock" tone="warning" label={t('patterns.early')} />}
			</View>
			<Separator />
			<ChartFrame summary={summary}>
				<TimeChart
					range={range}
					series={[{ points }]}
					scale={SCALES.zeroToTen}
					lanes={[{ label: trigger, marks, shape: 'diamond', radius: 4 }]}
					height={120}
				/>
			</ChartFrame>
		</Card>
	);
}
