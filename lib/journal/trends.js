import { meanOf } from '@/lib/charts/periods';
import { groupInto, sortedBy } from '@/lib/lists';

const IS_HARD_DAY = { mood: (mood) => mood <= 2, fatigue: (fatigue) => fatigue >= 7 };

/** day → `{ count, mood, fatigue }`: its mean mood and highest fatigue, each null if never set. */
export function dailyLevels(entries) {
	const days = [...groupInto(entries, (entry) => entry.day)].map(([day, ofDay]) => {
		const valuesOf = (field) => ofDay.map((entry) => entry[field]).filter((value) => value != null);
		const [moods, fatigues] = [valuesOf('mood'), valuesOf('fatigue')];
		const mood = moods.length ? meanOf(moods) : null;
		const fatigue = fatigues.length ? Math.max(...fatigues) : null;
		return [day, { count: ofDay.length, mood, fatigue }];
	});
	return new Map(days);
}

/** `{ day, value }` for each day on which `measure` (mood or fatigue) was set, oldest first. */
export function trendPoints(levels, measure) {
	const points = [...levels].map(([day, level]) => ({ day, value: level[measure] }));
	return sortedBy(
		points.filter(({ value }) => value !== null),
		({ day }) => day,
	);
}

/** The facts of a measure's daily `points` over a period of `days`, in sentences. */
export function trendSummary({ measure, points, days }, { t, format }) {
	if (!points.length) return t(`journal.trends.${measure}.none`);
	const values = points.map(({ value }) => value);
	const hardDays = values.filter(IS_HARD_DAY[measure]).length;
	const average = format.number(meanOf(values), 1);
	return [
		t(`journal.trends.${measure}.hardDays`, { hardDays, count: values.length }),
		t('journal.trends.coverage', { average, count: values.length, days }),
	].join(' ');
}
