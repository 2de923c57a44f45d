import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { capitalised } from '@/lib/format';
import { isAnswered, slotOf } from '@/lib/medicines/doseStatus';
import { lastTakenText, whenText } from '@/lib/medicines/wording';
import { confirm } from '@/store/overlays';
import { AnswerRow, AnswerSpot, doseName } from './AnswerRow';
import { answerAndReport } from './answers';
import { DoseExtras } from './DoseExtras';

const LOOKS = {
	due: { icon: 'bell', tone: 'tint' },
	overdue: { icon: 'alert-circle', tone: 'warning' },
	question: { icon: 'help-circle', tone: 'foreground' },
	later: { icon: 'clock', tone: 'muted' },
	answered: { icon: 'clock', tone: 'muted' },
};

function headingOf({ day, slot, phase, entries }, wording) {
	const { t, format, today } = wording;
	const time = day === today ? format.time(slot) : capitalised(whenText(day, slot, wording));
	if (phase === 'question') {
		const values = { time, when: whenText(day, slot, wording), count: entries.length };
		return t(day === today ? 'doses.question' : 'doses.earlierQuestion', values);
	}
	const isDone = entries.every(({ dose }) => isAnswered(dose));
	return isDone ? time : `${time} · ${t(`doses.phases.${phase}`)}`;
}

/** The doses of one clock time. `onHold(entries)` is told before any of them is answered. */
export function TimeGroup({ group, onHold, onOpen }) {
	const wording = useWording();
	const { t, format } = wording;
	const { phase, entries } = group;
	const open = entries.filter(({ dose }) => !isAnswered(dose));
	const isSeveral = entries.length > 1 && phase !== 'answered';
	const isLeading = phase === 'due' || phase === 'overdue';
	const { icon, tone } = LOOKS[open.length ? phase : 'answered'];
	const namesOf = (chosen) => chosen.map((entry) => doseName(entry, wording)).join('; ');

	async function answer(chosen, status) {
		const doses = chosen.map(({ dose }) => dose);
		const isEarly = phase === 'later' && status === 'taken';
		const question = {
			title: t('doses.early.title', { time: format.time(slotOf(doses[0])) }),
			message: t('doses.early.message', { names: namesOf(chosen) }),
			confirmLabel: t('doses.early.confirm'),
		};
		if (isEarly && !(await confirm(question))) return false;
		onHold(chosen);
		const text = t('common.labelled', {
			label: t(`doses.status.${status}`),
			value: namesOf(chosen),
		});
		await answerAndReport(doses, status, text, { onTime: phase === 'question' });
	}

	return (
		<View className="gap-3">
			<View className="flex-row flex-wrap items-center gap-2">
				<View className="shrink grow basis-[7rem] flex-row items-center gap-1.5">
					<Icon name={icon} tone={tone} size={18} />
					<Text variant="strong" tone={tone} className="shrink">
						{headingOf(group, wording)}
					</Text>
				</View>
				{isSeveral && (
					<AnswerSpot isSpent={!open.length}>
						<Button
							large
							icon="check"
							variant={isLeading ? 'primary' : 'secondary'}
							label={t('doses.allTaken')}
							aria-label={t('common.labelled', {
								label: t('doses.allTaken'),
								value: namesOf(open),
							})}
							disabled={!open.length}
							onPress={() => answer(open, 'taken')}
						/>
					</AnswerSpot>
				)}
			</View>
			{entries.map((entry) => (
				<View key={entry.dose.id}>
					<AnswerRow
						entry={entry}
						detail={entry.medicine.instruction}
						isLeading={isLeading && !isSeveral}
						onAnswer={(status) => answer([entry], status)}
						onEdit={() => onOpen({ kind: 'answer', medicine: entry.medicine, dose: entry.dose })}
					/>
					<Text variant="small" tone="muted">
						{lastTakenText(entry.taken, wording)}
					</Text>
					<DoseExtras entry={entry} onOpen={onOpen} />
				</View>
			))}
		</View>
	);
}
