import { memo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { DisabledContext, Tap } from '@/components/ui/tap';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useWording } from '@/hooks/useWording';
import { isAnswered, slotOf } from '@/lib/medicines/doseStatus';
import { doseTitle, dueText } from '@/lib/medicines/wording';
import { DoseLabel } from './DoseLabel';
import { DoseStatus } from './DoseStatus';

const UNSEEN = { opacity: 0, pointerEvents: 'none' };

/** "Baclofen 10 mg, 14:00". Another day's dose says its day, since today's may be beside it. */
export function doseName({ medicine, dose }, wording) {
	const when =
		dose.day === wording.today ? wording.format.time(slotOf(dose)) : dueText(dose, wording);
	return `${doseTitle(medicine, dose.dose)}, ${when}`;
}

// Nobody sees a spent control, so its labels are not worked out again.
const Control = memo(
	function Control({ children }) {
		return children;
	},
	(_, { isSpent }) => isSpent,
);

/**
 * Holds a control. Once `isSpent`, the control keeps its room unseen, so that nothing moves and a
 * second tap finds nothing to press, and `result` shows in its place.
 */
export function AnswerSpot({ isSpent, result, children }) {
	// Only a keyboard could still reach it, so disabling it can wait for the paint.
	const isDisabled = useAfterPaint(isSpent);
	return (
		<View className="ml-auto max-w-full">
			<View aria-hidden={isSpent} style={isSpent ? UNSEEN : undefined}>
				<DisabledContext value={isDisabled}>
					<Control isSpent={isSpent}>{children}</Control>
				</DisabledContext>
			</View>
			{isSpent && (
				<View className="absolute inset-0 flex-row items-center justify-end">{result}</View>
			)}
		</View>
	);
}

function AnswerButtons({ name, other, isLeading, onAnswer }) {
	const { t } = useWording();
	return (
		<View className="flex-row flex-wrap justify-end gap-2">
			{[other, 'taken'].map((status) => (
				<Button
					key={status}
					large
					variant={status !== 'taken' ? 'plain' : isLeading ? 'primary' : 'secondary'}
					className={status === 'taken' && 'px-3'}
					label={t(`doses.status.${status}`)}
					subject={name}
					onPress={() => onAnswer(status)}
				/>
			))}
		</View>
	);
}

/** A dose with Taken and one `other` answer. Once it is answered, its name leads to `onEdit`. */
export function AnswerRow({ entry, detail, other = 'skipped', isLeading, onAnswer, onEdit }) {
	const wording = useWording();
	const { t } = wording;
	const { dose, medicine } = entry;
	const isDone = isAnswered(dose);
	const name = doseName(entry, wording);

	return (
		<View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
			<DoseLabel name={medicine.name} amount={dose.dose} detail={detail}>
				{isDone && onEdit && (
					<Tap
						aria-label={t('common.labelled', { label: t('common.edit'), value: name })}
						className="absolute inset-0 active:bg-card"
						onPress={onEdit}
					/>
				)}
			</DoseLabel>
			<AnswerSpot isSpent={isDone} result={<DoseStatus status={dose.status} />}>
				<AnswerButtons name={name} other={other} isLeading={isLeading} onAnswer={onAnswer} />
			</AnswerSpot>
		</View>
	);
}
