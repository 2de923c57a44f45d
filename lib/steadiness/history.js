import { HANDS } from '@/constants/steadiness';
import { aggregate, meanOf, unitOf } from '../charts/periods';
import { sortedBy } from '../lists';

/** One mode's sessions in a range: a chart series for each hand, and the chart in words. */
export function steadinessHistory(sessions, mode, range, { t, format }) {
	const ofMode = sortedBy(
		sessions.filter((session) => session.mode === mode),
		({ day, at }) => day + at,
	);
	const hands = HANDS.map((hand) => ({
		label: t(`steadiness.hands.${hand}`),
		scores: ofMode
			.filter((session) => session.hand === hand)
			.map(({ day, score }) => ({ day, value: score })),
	}));

	const sentences = hands
		.filter(({ scores }) => scores.length)
		.map(({ label, scores }) =>
			t('steadiness.summary.hand', {
				hand: label,
				count: scores.length,
				latest: format.number(scores.at(-1).value, 0),
				average: format.number(meanOf(scores.map(({ value }) => value)), 0),
			}),
		);
	const unit = unitOf(range);
	if (!ofMode.length) sentences.push(t('steadiness.summary.none'));
	else if (unit !== 'day') sentences.push(t(`charts.averaged.${unit}`));

	return {
		series: hands.map(({ label, scores }) => ({
			label,
			kind: 'joined',
			points: aggregate(scores, range, format.firstWeekday),
		})),
		summary: [`${t(`steadiness.modes.${mode}.name`)}.`, ...sentences].join(' '),
	};
}
