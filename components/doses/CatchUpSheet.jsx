import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenList } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Heading } from '@/components/ui/text';
import { useRecords } from '@/hooks/useRecords';
import { useWording } from '@/hooks/useWording';
import { capitalised } from '@/lib/format';
import { groupInto, indexById } from '@/lib/lists';
import { isAnswered, slotOf } from '@/lib/medicines/doseStatus';
import { AnswerRow, AnswerSpot, doseName } from './AnswerRow';
import { answerAndReport } from './answers';

function GapDay({ day, entries }) {
	const wording = useWording();
	const { t, format } = wording;
	const date = capitalised(format.longDay(day));
	const open = entries.map(({ dose }) => dose).filter((dose) => !isAnswered(dose));
	const answer = (doses, status, value) =>
		answerAndReport(
			doses,
			status,
			t('common.labelled', { label: t(`doses.status.${status}`), value }),
			{ onTime: doses },
		);

	return (
		<Card>
			<View className="flex-row flex-wrap items-center gap-2">
				<Heading variant="strong" className="shrink grow basis-[7rem]">
					{date}
				</Heading>
				{entries.length > 1 && (
					<AnswerSpot isSpent={!open.length}>
						<Button
							large
							icon="check"
							label={t('doses.allTaken')}
							subject={date}
							onPress={() => answer(open, 'taken', date)}
						/>
					</AnswerSpot>
				)}
			</View>
			{entries.map((entry) => (
				<AnswerRow
					key={entry.dose.id}
					entry={entry}
					other="missed"
					detail={format.time(slotOf(entry.dose))}
					onAnswer={(status) => answer([entry.dose], status, doseName(entry, wording))}
				/>
			))}
		</Card>
	);
}

/** The `entries` of a gap, day by day. Each keeps its place once it is answered. */
export default function CatchUpSheet({ entries, onClose }) {
	const { t } = useWording();
	const stored = indexById(useRecords('doseEvents', { from: entries[0].dose.day }) ?? []);
	const current = entries.map((entry) => ({
		...entry,
		dose: stored.get(entry.dose.id) ?? entry.dose,
	}));
	const days = [...groupInto(current, ({ dose }) => dose.day)];
	return (
		<Sheet title={t('doses.catchUp.sheet')} scrolls={false} onClose={onClose}>
			<ScreenList
				data={days}
				keyExtractor={([day]) => day}
				initialNumToRender={3}
				contentContainerClassName="gap-3 p-4"
				renderItem={({ item: [day, ofDay] }) => <GapDay day={day} entries={ofDay} />}
			/>
		</Sheet>
	);
}
