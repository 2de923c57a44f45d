import { useState } from 'react';

import { RangeControl } from '@/components/charts/RangeControl';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { ErrorText } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { lastDays, lengthOf } from '@/lib/days';
import { Progress } from './Progress';

const DEFAULT_DAYS = 30;

// The engine reports nothing while it reads the prompt, which takes it about half of its time.
const progressOf = (share) => (share ? 0.5 + share / 2 : 0.1);

/** `writer` comes from useSummaryWriter. */
export function GenerateCard({ writer }) {
	const { t, today } = useWording();
	// A number of days follows today past midnight; picked dates stay.
	const [choice, choose] = useState(DEFAULT_DAYS);
	const range = typeof choice === 'number' ? lastDays(choice, today) : choice;
	const { from, to } = range;

	return (
		<>
			<RangeControl value={to === today ? lengthOf(range) : null} onChange={choose} />
			<Card className="gap-4">
				<DateField
					label={t('summary.from')}
					value={from}
					max={to}
					onChange={(day) => choose({ from: day, to })}
				/>
				<DateField
					label={t('summary.to')}
					value={to}
					min={from}
					max={today}
					onChange={(day) => choose({ from, to: day })}
				/>
				{writer.isWriting ? (
					<Progress
						label={t(writer.share ? 'summary.writing' : 'summary.reading')}
						share={progressOf(writer.share)}
						hint={t('summary.keepOpen')}
						onCancel={writer.reset}
					/>
				) : (
					<Button
						large
						ignoresEcho
						label={t('summary.generate')}
						onPress={() => writer.start(range)}
					/>
				)}
				{writer.setback && (
					<>
						<ErrorText>{t('summary.notGenerated')}</ErrorText>
						<Text variant="small">{t(`summary.setbacks.${writer.setback}`)}</Text>
					</>
				)}
			</Card>
		</>
	);
}
