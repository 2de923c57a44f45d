import { memo } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { ClearButton } from '@/components/ui/scale';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useSteady } from '@/hooks/useSteady';
import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { MOODS } from '@/lib/journal/entries';
import { moodName, moodWord } from '@/lib/journal/wording';
import { MoodFace } from './MoodFace';

const Mood = memo(function Mood({ mood, isChosen, isMultiple, onPick }) {
	const { t } = useWording();
	const tone = isChosen ? 'on-primary' : undefined;
	return (
		<Tap
			role={isMultiple ? 'checkbox' : 'radio'}
			aria-label={moodName(mood, t)}
			aria-checked={isChosen}
			onPress={() => onPick(mood)}
			className={cn(
				'min-w-[17%] grow items-center gap-1 rounded-lg px-1.5 py-2',
				isChosen && 'bg-primary',
			)}
		>
			<MoodFace mood={mood} size={42} tone={tone} />
			<Text variant="caption" tone={tone} className="font-medium">
				{moodWord(mood, t)}
			</Text>
		</Tap>
	);
});

/** The five faces with their words. With `isMultiple` they are checkboxes. */
export function MoodPicker({ chosen, onPick, isMultiple, className }) {
	const { t } = useWording();
	const pick = useSteady(onPick);
	return (
		<View
			role={isMultiple ? 'group' : 'radiogroup'}
			aria-label={t('journal.mood')}
			className={cn('flex-row flex-wrap rounded-lg bg-card p-1', className)}
		>
			{MOODS.map((mood) => (
				<Mood
					key={mood}
					mood={mood}
					isChosen={chosen.includes(mood)}
					isMultiple={isMultiple}
					onPick={pick}
				/>
			))}
		</View>
	);
}

/** Like the scale, it has a Clear button: a second tap on the face would clear it by tremor. */
export function MoodField({ value, onChange, ...field }) {
	return (
		<Field {...field}>
			<MoodPicker chosen={[value]} onPick={onChange} />
			<View className="-mb-5 min-h-12 items-end">
				{value != null && <ClearButton label={field.label} onChange={onChange} />}
			</View>
		</Field>
	);
}
