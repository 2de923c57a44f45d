import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { lastTakenText } from '@/lib/medicines/wording';
import { AnswerRow } from './AnswerRow';
import { DoseExtras } from './DoseExtras';

// Each answer makes every entry's `taken` anew, though only one medicine's has changed.
const haveSameContents = (before, after) =>
	Object.keys(after).every((name) => shallow(before[name], after[name]));

/** One entry of the agenda, given as its fields. */
export const AgendaRow = memo(function AgendaRow({ isLeading, onAnswer, onOpen, ...entry }) {
	const wording = useWording();
	const { dose, medicine, taken } = entry;
	return (
		<View>
			<AnswerRow
				entry={entry}
				detail={medicine.instruction}
				isLeading={isLeading}
				onAnswer={(status) => onAnswer([entry], status)}
				onEdit={() => onOpen({ kind: 'answer', medicine, dose })}
			/>
			<Text variant="small" tone="muted">
				{lastTakenText(taken, wording)}
			</Text>
			<DoseExtras entry={entry} onOpen={onOpen} />
		</View>
	);
}, haveSameContents);
