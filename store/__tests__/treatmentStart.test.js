// The Health Summary dates a spaced-out treatment by its first dose, wherever the period cuts it.
import { addPlan, answerAt, everyDays, openAt, startAt, storedDoses } from '@/testing/medicines';
import { model } from '@/testing/summarizer';
import { moveDose, takeEarly } from '../doses';
import { applyLanguage } from '../language';
import { editMedicine, stopMedicine } from '../medicines';
import { writeSummary } from '../summaryWriting';

jest.mock('@/services/summarizer', () => require('@/testing/summarizer'));

const from = (startDate) => everyDays(28, { startDate });
const firstDose = async () => (await storedDoses())[0];

/** The starts and stops in a summary from one day of February to another. */
async function changesIn(first, last) {
	const range = { from: `2027-02-${first}`, to: `2027-02-${last}` };
	const summary = await writeSummary(range, new AbortController().signal, () => {});
	return [...new Set(JSON.stringify(summary).match(/(started|stopped) \d+/g))];
}

let id;
beforeEach(async () => {
	await startAt('2027-02-01T07:00');
	model.reset();
	await applyLanguage('en');
	({ id } = await addPlan(from('2027-02-15')));
});

test('a first dose that was moved', async () => {
	await moveDose(await firstDose(), { day: '2027-02-22', slot: '08:00' });
	await answerAt('2027-02-22T09:00');
	expect(await changesIn(10, 20)).toEqual([]);
	expect(await changesIn(20, 22)).toEqual(['started 22']);
});

test('a first dose that was taken late', async () => {
	await answerAt('2027-02-22T09:00', { day: '2027-02-15' });
	expect(await changesIn(10, 20)).toEqual([]);
	expect(await changesIn(20, 22)).toEqual(['started 22']);
});

test('a first dose that was taken early, and then a stop', async () => {
	await openAt('2027-02-11T09:00');
	await takeEarly(await firstDose());
	await openAt('2027-02-13T09:00');
	await stopMedicine(id);
	await openAt('2027-02-20T09:00');
	expect(await changesIn(10, 20)).toEqual(['started 11', 'stopped 13']);
	expect(await changesIn(14, 20)).toEqual([]);
});

test('a start that was edited to a past day, which has no dose', async () => {
	await openAt('2027-02-12T09:00');
	await editMedicine(id, { steps: [from('2027-02-11')] });
	expect(await changesIn(10, 12)).toEqual(['started 11']);
});
