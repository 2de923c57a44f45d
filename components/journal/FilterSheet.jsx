import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { MultiChoiceField } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { useWording } from '@/hooks/useWording';
import { FATIGUE_BANDS } from '@/lib/journal/search';
import { tagsInUse, uniqueTags } from '@/lib/journal/tags';
import { bandRange } from '@/lib/journal/wording';
import { toggled } from '@/lib/lists';
import { MoodPicker } from './MoodPicker';

const TAGS_AT_FIRST = 15;

function TagFilter({ entries, value, onChange }) {
	const { t } = useWording();
	const [tags] = useState(() =>
		uniqueTags([...value, ...tagsInUse(entries).map((tag) => tag.name)]),
	);
	const [shownCount, setShownCount] = useState(Math.max(TAGS_AT_FIRST, value.length));
	if (!tags.length) return null;
	return (
		<MultiChoiceField
			label={t('journal.tags.title')}
			options={tags.slice(0, shownCount).map((tag) => ({ value: tag, label: tag }))}
			value={value}
			onChange={onChange}
		>
			{tags.length > shownCount && (
				<Button
					variant="plain"
					label={t('journal.search.moreTags')}
					onPress={() => setShownCount(shownCount * 3)}
				/>
			)}
		</MultiChoiceField>
	);
}

/** Each choice applies at once. `entries` and `results` are null while the journal loads. */
export default function FilterSheet({ filters, onChange, entries, results, onClose }) {
	const { t } = useWording();
	const bind = (name) => ({
		value: filters[name],
		onChange: (value) => onChange({ ...filters, [name]: value }),
	});
	const bands = Object.keys(FATIGUE_BANDS).map((band) => ({
		value: band,
		label: bandRange(band),
		'aria-label': t('journal.search.band', { range: bandRange(band) }),
		className: 'grow',
	}));
	const anyDate = { optional: true, placeholder: t('journal.search.anyDate') };
	return (
		<Sheet title={t('journal.search.filters')} onClose={onClose}>
			<Field label={t('journal.mood')}>
				<MoodPicker
					isMultiple
					chosen={filters.moods}
					onPick={(mood) => bind('moods').onChange(toggled(filters.moods, mood))}
				/>
			</Field>
			<MultiChoiceField label={t('journal.fatigue')} options={bands} {...bind('bands')} />
			<DateField
				label={t('journal.search.from')}
				max={filters.to ?? undefined}
				{...anyDate}
				{...bind('from')}
			/>
			<DateField
				label={t('journal.search.to')}
				min={filters.from ?? undefined}
				{...anyDate}
				{...bind('to')}
			/>
			{entries && <TagFilter entries={entries} {...bind('tags')} />}
			<Button
				large
				label={results ? t('journal.search.show', { count: results.length }) : t('common.done')}
				onPress={onClose}
			/>
		</Sheet>
	);
}
