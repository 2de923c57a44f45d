// Every figure, date and list of a summary is worked out here. The model adds none.
import { labFlag, newestFirst, rangeText, resultText } from '@/lib/labs';
import { sortedBy } from '@/lib/lists';
import { joined } from '@/lib/records';
import { adherenceFacts } from './adherenceFacts';
import { episodeFacts } from './episodeFacts';
import { clipped, oneLine } from './lines';
import { overviewFacts } from './overviewFacts';
import { symptomFacts } from './symptomFacts';

/** Flagged results come first, so that a list that has to be shortened keeps them. */
function labFacts({ labTests, range }, wording) {
	const { t, format } = wording;
	const inRange = labTests.filter(({ date }) => date >= range.from && date <= range.to);
	return sortedBy(newestFirst(inRange), (test) => (labFlag(test) ? 0 : 1)).map((test) => {
		const flag = labFlag(test);
		const reference = rangeText(test, wording);
		return joined(
			`${test.name}, ${format.day(test.date)}`,
			clipped(resultText(test, format)),
			flag && t(`summary.facts.flags.${flag}`),
			reference && t('summary.facts.reference', { reference }),
		);
	});
}

/** Every open question, whenever it was written. */
const questionFacts = ({ questions }) =>
	questions.filter(({ status }) => status === 'open').map(({ text }) => text);

const SECTIONS = {
	overview: overviewFacts,
	symptoms: symptomFacts,
	episodes: episodeFacts,
	adherence: adherenceFacts,
	labs: labFacts,
	questions: questionFacts,
};

/**
 * The six sections in order, each `{ key, heading, lines }`. `records` has `range`, `now`,
 * `profile` and a list for each collection; those that grow daily are already cut to the range.
 */
export const summaryFacts = (records, wording) =>
	Object.entries(SECTIONS).map(([key, factsOf]) => ({
		key,
		heading: wording.t(`summary.headings.${key}`),
		lines: factsOf(records, wording).map(oneLine),
	}));
