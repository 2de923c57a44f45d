import { capitalised, dayText } from '@/lib/format';
import { FATIGUE_BANDS } from './search';

export const moodWord = (mood, t) => t(`journal.moods.${mood}`);

/** "Mood 4, Good" */
export const moodName = (mood, t) => t('journal.moodName', { mood, word: moodWord(mood, t) });

/** "Today", "Yesterday" or the date, with its year unless that is this one. */
export function dayName(day, today, wording) {
	const { longDay, fullDay } = wording.format;
	const isThisYear = day.slice(0, 4) === today.slice(0, 4);
	return capitalised(dayText(day, today, wording, isThisYear ? longDay : fullDay));
}

export const bandRange = (band) => FATIGUE_BANDS[band].join('–');

/** Each chosen filter in a few words. */
export const filterNames = ({ tags, moods, bands, from, to }, { t, format }) =>
	[
		...moods.map((mood) => moodWord(mood, t)),
		...bands.map((band) => t('journal.search.band', { range: bandRange(band) })),
		...tags,
		from && t('common.labelled', { label: t('journal.search.from'), value: format.day(from) }),
		to && t('common.labelled', { label: t('journal.search.to'), value: format.day(to) }),
	].filter(Boolean);
