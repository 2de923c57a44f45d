import { t } from 'i18next';

import { instantAt } from '@/lib/days';
import { applyLanguage } from '@/store/language';
import { dailyMedicine } from '@/testing/dailyMedicine';
import { medicineClashes } from '../clashes';
import { byCollection } from '../format';
import { countLostByReplacing } from '../losses';
import { mergeRecords } from '../merge';

const now = new Date('2027-02-10T09:00');
const EARLY = instantAt('2027-02-01', '12:00');
const LATE = instantAt('2027-02-05', '12:00');

const side = (records) => byCollection((collection) => records[collection] ?? []);

/** Every case also checks that merging the same file again changes nothing. */
function merge(device, file, choices = {}) {
	const options = { choices: new Map(Object.entries(choices)), now, t };
	const merged = mergeRecords(side(device), side(file), options);
	expect(mergeRecords(merged, side(file), options)).toEqual(merged);
	return merged;
}

const dose = (id, status, { day = '2027-02-08', slot = '08:00', ...fields } = {}) => ({
	id,
	medicineId: 'm',
	day,
	slot,
	scheduledAt: instantAt(day, slot),
	status,
	actedAt: ['taken', 'skipped'].includes(status) ? instantAt(day, slot) : undefined,
	...fields,
});

beforeAll(() => applyLanguage('en'));

test.each([
	[EARLY, LATE, 'file'],
	[LATE, EARLY, 'device'],
	[LATE, LATE, 'device'],
	[EARLY, undefined, 'device'],
	[undefined, undefined, 'device'],
	[undefined, EARLY, 'file'],
])('changed at %s here and at %s in the file, the %s’s copy stays', (here, there, winner) => {
	const { doctors } = merge(
		{ doctors: [{ id: 'a', name: 'device', updatedAt: here }, { id: 'b' }] },
		{ doctors: [{ id: 'a', name: 'file', updatedAt: there }, { id: 'c' }] },
	);
	expect(doctors).toMatchObject([{ id: 'a', name: winner }, { id: 'b' }, { id: 'c' }]);
});

test('another phone’s settings do not take over', () => {
	const { profile } = merge(
		{ profile: [{ id: 'a' }] },
		{ profile: [{ id: 'b', updatedAt: LATE }] },
	);
	expect(profile).toEqual([{ id: 'a' }]);
});

describe('doses', () => {
	const statusesAfter = (here, there) =>
		merge({ doseEvents: [here] }, { doseEvents: [there] }).doseEvents.map(({ status }) => status);

	test.each([
		['taken', 'pending'],
		['taken', 'missed'],
		['skipped', 'missed'],
		['missed', 'pending'],
	])('one slot under two ids is one dose, and %s beats a later %s', (strong, weak) => {
		const doses = [dose('a', strong, { updatedAt: EARLY }), dose('b', weak, { updatedAt: LATE })];
		expect(statusesAfter(...doses)).toEqual([strong]);
		expect(statusesAfter(...doses.reverse())).toEqual([strong]);
	});

	test('an answer outlasts a phone that later marked the same dose missed by itself', () => {
		const copies = [
			dose('a', 'taken', { updatedAt: EARLY }),
			dose('a', 'missed', { updatedAt: LATE }),
		];
		expect(statusesAfter(...copies)).toEqual(['taken']);
		expect(statusesAfter(...copies.reverse())).toEqual(['taken']);
	});

	test('an answer that was undone or corrected does not come back', () => {
		const old = dose('a', 'taken', { updatedAt: EARLY });
		expect(statusesAfter(dose('a', 'pending', { updatedAt: LATE }), old)).toEqual(['pending']);
		expect(statusesAfter(dose('a', 'missed', { updatedAt: LATE, actedAt: LATE }), old)).toEqual([
			'missed',
		]);
	});

	test('a moved dose still fills its slot, and as-needed doses have none', () => {
		const moved = dose('a', 'taken', {
			day: '2027-02-09',
			movedFrom: { day: '2027-02-08', slot: '08:00' },
		});
		expect(statusesAfter(moved, dose('b', 'missed'))).toEqual(['taken']);
		const asNeeded = (id) => ({ ...dose(id, 'taken'), scheduledAt: undefined, slot: undefined });
		expect(statusesAfter(asNeeded('a'), asNeeded('b'))).toEqual(['taken', 'taken']);
	});

	test.each([
		['changed', { times: ['10:00'] }, [dose('new', 'taken', { slot: '10:00' })]],
		['stopped', { active: false }, []],
	])('doses left over from a plan that was since %s are not missed', (_, change, doseEvents) => {
		const before = dose('before', 'missed', { day: '2027-02-03' });
		const old = {
			medicines: [dailyMedicine('m', { updatedAt: EARLY })],
			doseEvents: [before, dose('old', 'pending')],
		};
		const current = { medicines: [dailyMedicine('m', { ...change, updatedAt: LATE })], doseEvents };
		expect(merge(current, old).doseEvents).toEqual([...doseEvents, before]);
		expect(merge(old, current).doseEvents).toEqual([before, ...doseEvents]);
	});
});

test('same-named types and triggers unite, with one hydration habit, and all that points at them', () => {
	const merged = merge(
		{
			symptomTypes: [
				{ id: 'fever', name: 'Fièvre' },
				{ id: 'tired', name: 'Fatigue', starter: 'fatigue' },
			],
			triggers: [{ id: 'heat', name: 'Heat' }],
			episodeTypes: [{ id: 'relapse', name: 'Relapse' }],
			habits: [{ id: 'water', name: 'Water', isHydration: true }],
		},
		{
			symptomTypes: [
				{ id: 's1', name: 'FIEVRE' },
				{ id: 's2', name: 'Fatica', starter: 'fatigue' },
			],
			triggers: [
				{ id: 't1', name: 'heat' },
				{ id: 't2', name: 'Noise' },
			],
			episodeTypes: [{ id: 'e1', name: 'relapse' }],
			habits: [
				{ id: 'h1', name: 'Acqua', isHydration: true },
				{ id: 'h2', name: 'Water' },
			],
			symptomLogs: [{ id: 'log', symptomTypeId: 's2', triggerIds: ['t1', 't2'] }],
			clearDays: [{ id: 'clear', triggerIds: ['t1'] }],
			episodes: [{ id: 'episode', episodeTypeId: 'e1', symptomTypeIds: ['s1', 's2'] }],
			habitLogs: [{ id: 'drink', habitId: 'h1' }],
		},
	);
	expect(merged).toMatchObject({
		symptomTypes: [{ id: 'fever' }, { id: 'tired' }],
		triggers: [{ id: 'heat' }, { id: 't2' }],
		episodeTypes: [{ id: 'relapse' }],
		habits: [{ id: 'water' }, { id: 'h2' }],
		symptomLogs: [{ symptomTypeId: 'tired', triggerIds: ['heat', 't2'] }],
		clearDays: [{ triggerIds: ['heat'] }],
		episodes: [{ episodeTypeId: 'relapse', symptomTypeIds: ['fever', 'tired'] }],
		habitLogs: [{ habitId: 'water' }],
	});
});

test('a log whose type was lost to damage gets a stand-in, until a backup brings the real one', () => {
	const mended = merge({ symptomLogs: [{ id: 'log', symptomTypeId: 'ab12', triggerIds: [] }] }, {});
	expect(mended.symptomTypes).toEqual([{ id: 'ab12', name: 'Recovered ab12', archived: false }]);
	const symptomTypes = [{ id: 'ab12', name: 'Pain', updatedAt: EARLY }];
	expect(merge(mended, { symptomTypes }).symptomTypes).toEqual(symptomTypes);
});

describe('two medicines of one name', () => {
	const here = dailyMedicine('here', { name: 'Baclofen' });
	const there = dailyMedicine('there', { name: 'baclofen', updatedAt: '2030-01-01T00:00:00.000Z' });

	test.each([
		['device', 'here'],
		['backup', 'there'],
	])('choosing the %s’s leaves only that one active', (choice, id) => {
		const { medicines } = merge(
			{ medicines: [here] },
			{ medicines: [there] },
			{ baclofen: choice },
		);
		expect(medicines).toHaveLength(2);
		expect(medicines.filter(({ active }) => active)).toMatchObject([{ id }]);
		expect(medicineClashes(medicines, [there], now)).toEqual([]);
	});

	test('there is nothing to choose when one is over, or both were already in use together', () => {
		expect(medicineClashes([here], [there], now)).toHaveLength(1);
		expect(medicineClashes([here], [{ ...there, active: false }], now)).toEqual([]);
		expect(medicineClashes([here], [{ ...there, endDate: '2027-02-05' }], now)).toEqual([]);
		expect(medicineClashes([here], [here, there], now)).toEqual([]);
	});
});

test('replacing loses what the file lacks or holds in an older form, but not planned doses', () => {
	const device = side({
		doctors: [{ id: 'same', updatedAt: EARLY }, { id: 'edited', updatedAt: LATE }, { id: 'added' }],
		doseEvents: [dose('answered', 'taken'), dose('planned', 'pending')],
	});
	const file = side({
		doctors: [
			{ id: 'same', updatedAt: EARLY },
			{ id: 'edited', updatedAt: EARLY },
		],
	});
	expect(countLostByReplacing(device, file)).toBe(3);
});
