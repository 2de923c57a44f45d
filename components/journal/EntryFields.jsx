import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipWrap } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { ErrorText } from '@/components/ui/field';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { TimeField } from '@/components/ui/time-field';
import { useWording } from '@/hooks/useWording';
import { shiftDay } from '@/lib/days';
import { characterCount, TEXT_LIMIT } from '@/schemas/fields';
import { FatigueField } from './FatigueField';
import { MoodField } from './MoodPicker';
import { TagsField } from './TagsField';

const COUNTER_FROM = 9000;

/** It has no `maxLength`, which would cut a paste short without a word. */
function WordsField(props) {
	const { t } = useWording();
	const count = characterCount(props.value);
	return (
		<TextField
			multiline
			// It scrolls within this height, which fits above the keyboard, so the caret stays in view.
			className="h-64"
			label={t('journal.editor.text')}
			placeholder={t('journal.editor.placeholder')}
			hint={
				count >= COUNTER_FROM && t('journal.editor.counter', { used: count, limit: TEXT_LIMIT })
			}
			{...props}
		/>
	);
}

function EntryDayField(props) {
	const { t, today } = useWording();
	const shortcuts = { today, yesterday: shiftDay(today, -1) };
	return (
		<DateField label={t('common.date')} max={today} {...props}>
			<ChipWrap role="radiogroup" aria-label={t('common.date')}>
				{Object.entries(shortcuts).map(([name, day]) => (
					<Chip
						key={day}
						role="radio"
						label={t(`common.${name}`)}
						className="grow"
						selected={props.value === day}
						onPress={() => props.onChange(day)}
					/>
				))}
			</ChipWrap>
		</DateField>
	);
}

export function EntryFields({ knownTags, isDraftStored }) {
	const { t } = useWording();
	const { subscribe, getFieldState, trigger } = useFormContext();
	// The error of an empty entry shows on its text, but any field can mend it.
	useEffect(
		() =>
			subscribe({
				name: ['mood', 'fatigue', 'tags', 'typedTag'],
				formState: { values: true },
				callback: ({ type }) => type && getFieldState('text').invalid && trigger('text'),
			}),
		[subscribe, getFieldState, trigger],
	);

	return (
		<>
			<View className="gap-1.5">
				<Bound name="text" input={WordsField} />
				{!isDraftStored && <ErrorText>{t('journal.editor.notKept')}</ErrorText>}
			</View>
			<Bound name="mood" input={MoodField} label={t('journal.mood')} />
			<Bound name="fatigue" input={FatigueField} />
			<TagsField knownTags={knownTags} />
			<Bound name="day" input={EntryDayField} />
			<Bound name="time" input={TimeField} label={t('common.time')} />
		</>
	);
}
