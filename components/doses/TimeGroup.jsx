import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { capitalised } from '@/lib/format';
import { isToTakeNow } from '@/lib/medicines/agenda';
import { isAnswered, slotOf } from '@/lib/medicines/doseStatus';
import { whenText } from '@/lib/medicines/wording';
import { confirm } from '@/store/overlays';
import { AgendaRow } from './AgendaRow';
import { AnswerSpot, doseName } from './AnswerRow';
import { answerAndReport } from './answers';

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

const namesOf = (entries, wording) => entries.map((entry) => doseName(entry, wording)).join('; ');

const confirmEarly = (dose, names, { t, format }) =>
	confirm({
		title: t('doses.early.title', { time: format.time(slotOf(dose)) }),
		message: t('doses.early.message', { names }),
		confirmLabel: t('doses.early.confirm'),
	});

/** `answer(entries, status)`, which stays the same function from one answer to the next. */
function useAnswering(phase, onHold) {
	const wording = useWording();
	const { t } = wording;
	return async function answer(chosen, status) {
		const doses = chosen.map(({ dose }) => dose);
		const names = namesOf(chosen, wording);
		const isEarly = phase === 'later' && status === 'taken';
		if (isEarly && !(await confirmEarly(doses[0], names, wording))) return false;
		onHold(chosen);
		const text = t('common.labelled', { label: t(`doses.status.${status}`), value: names });
		await answerAndReport(doses, status, text, { onTime: phase === 'question' ? doses : [] });
	};
}

/** The doses of one clock time. `onHold(entries)` is told before any of them is answered. */
export function TimeGroup({ group, onHold, onOpen }) {
	const wording = useWording();
	const { t } = wording;
	const { phase, entries } = group;
	const open = entries.filter(({ dose }) => !isAnswered(dose));
	const isSeveral = entries.length > 1 && phase !== 'answered';
	const isLeading = isToTakeNow(group);
	const { icon, tone } = LOOKS[open.length ? phase : 'answered'];
	const answer = useAnswering(phase, onHold);

	return (
		<View className="gap-3">
			<View className="flex-row flex-wrap items-center justify-end gap-2">
				<View
					className={cn(
						'shrink grow flex-row items-center gap-1.5',
						phase === 'question' ? 'basis-full' : 'basis-[7rem]',
					)}
				>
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
							subject={namesOf(open, wording)}
							onPress={() => answer(open, 'taken')}
						/>
					</AnswerSpot>
				)}
			</View>
			{entries.map((entry) => (
				<AgendaRow
					key={entry.dose.id}
					{...entry}
					isLeading={isLeading && !isSeveral}
					onAnswer={answer}
					onOpen={onOpen}
				/>
			))}
		</View>
	);
}
