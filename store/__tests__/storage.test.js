import fc from 'fast-check';

import { shiftDay } from '@/lib/days';
import { sortedBy } from '@/lib/lists';
import { exampleBackup } from '@/scripts/exampleRecords';
import { ROOT_KEY } from '@/services/storage/layout';
import { disk } from '@/testing/asyncStorage';
import { seedRecords } from '@/testing/records';
import {
	closeData,
	openData,
	readRecords,
	saveRecord,
	transact,
	useData,
	whenSaved,
} from '../data';

const entry = (id, day, text = id) => ({ id, day, text });
const entries = (count, text) =>
	Array.from({ length: count }, (_, index) =>
		entry(`e${index}`, shiftDay('2026-01-01', index), text),
	);

async function reopen() {
	await closeData();
	await openData();
	await whenSaved();
}

async function contents() {
	const records = [...(await readRecords('journalEntries')), ...(await readRecords('doctors'))];
	return sortedBy(records, ({ id }) => id).map(({ id, day, text }) => ({ id, day, text }));
}

afterEach(closeData);

describe.each([
	['the first change', null],
	['a later change', { journalEntries: entries(70, 'x'.repeat(2000)), doctors: [{ id: 'd1' }] }],
])('%s, stopped at each of its writes', (_, stored) => {
	const change = () =>
		transact(async ({ read, put, remove }) => {
			await read('journalEntries');
			await read('doctors');
			put('journalEntries', entry('e3', '2026-03-05', 'moved'));
			put('journalEntries', entry('new', '2025-06-01'));
			remove('journalEntries', 'e40');
			remove('doctors', 'd1');
			put('doctors', { id: 'd2' });
		});

	async function start() {
		await closeData();
		disk.reset();
		if (stored) await seedRecords(stored);
		await reopen();
	}

	async function cleanRun() {
		await start();
		const before = await contents();
		let writes = 0;
		disk.beforeWrite = () => writes++;
		await change();
		await whenSaved();
		return { before, after: await contents(), writes, valueCount: disk.values.size };
	}

	/** Resolves with whether the change was reported as saved. */
	async function changeWithFault(isFaulty) {
		await start();
		let write = 0;
		disk.beforeWrite = () => {
			if (isFaulty(write++)) throw new Error('disk fault');
		};
		const isSaved = await change().then(
			() => true,
			() => false,
		);
		await whenSaved();
		disk.beforeWrite = null;
		return isSaved;
	}

	test('a kill leaves it wholly old or wholly new, and the next launch cleans up', async () => {
		const { before, after, writes, valueCount } = await cleanRun();
		const outcomes = new Set();
		for (let killedAt = 0; killedAt <= writes; killedAt++) {
			const isSaved = await changeWithFault((write) => write >= killedAt);
			await reopen();
			expect(useData.getState()).toMatchObject({ status: 'ready', damage: [] });
			expect(await contents()).toEqual(isSaved ? after : before);
			if (isSaved) expect(disk.values.size).toBe(valueCount);
			outcomes.add(isSaved);
		}
		expect(outcomes.size).toBe(2);
	});

	test('a failure is reported, screens keep the old records, and a retry works', async () => {
		const { before, after, writes } = await cleanRun();
		for (let failedAt = 0; failedAt < writes; failedAt++) {
			const isSaved = await changeWithFault((write) => write === failedAt);
			expect(await contents()).toEqual(isSaved ? after : before);
			await change();
			await reopen();
			expect(await contents()).toEqual(after);
		}
	});
});

test.each([
	[
		'throws',
		'unreadable',
		() => {
			throw new Error('I/O');
		},
	],
	['returns cut-off JSON', 'unparsable', (_, value) => value.slice(0, 40)],
	['returns null', 'missing', () => null],
	['finds a later format', 'newer', () => '{"format":2}'],
])('D1: when the first read %s, nothing is written', async (_, failure, onRead) => {
	await seedRecords({ journalEntries: entries(100) });
	await closeData();
	const stored = new Map(disk.values);

	disk.onRead = onRead;
	await reopen();
	expect(useData.getState()).toMatchObject({ status: 'failed', failure });
	await expect(saveRecord('doctors', {})).rejects.toThrow();
	expect(disk.values).toEqual(stored);

	disk.onRead = null;
	await reopen();
	expect(await readRecords('journalEntries')).toHaveLength(100);
});

test('a damaged page is reported and kept as it is, while its month takes new records', async () => {
	await seedRecords({ journalEntries: entries(59) });
	const key = [...disk.values.keys()].find((name) => name.includes('2026-02'));
	disk.values.set(key, '[{"id":"e31","te');
	await reopen();

	await saveRecord('journalEntries', entry('new', '2026-02-10'));
	await reopen();

	expect(await readRecords('journalEntries')).toHaveLength(32);
	expect(useData.getState().damage).toEqual([
		{ collection: 'journalEntries', shelf: '2026-02', key, reason: 'unparsable' },
	]);
	expect(disk.values.get(key)).toBe('[{"id":"e31","te');
});

test('D2: 13,140 doses and 250 full entries in one month are all there after a relaunch', async () => {
	const doseEvents = exampleBackup({ days: 1643 }).doseEvents.slice(0, 13_140);
	const journalEntries = entries(250, '🙂'.repeat(10_000)).map((record) => ({
		...record,
		day: '2026-01-01',
	}));
	await seedRecords({ doseEvents, journalEntries });
	await reopen();

	expect(await readRecords('doseEvents')).toHaveLength(13_140);
	expect(await readRecords('journalEntries')).toMatchObject(journalEntries);
	expect(useData.getState().damage).toEqual([]);
});

test('the root never shrinks to the size at which iOS rewrites it unsafely', async () => {
	await seedRecords();
	expect(disk.values.get(ROOT_KEY).length).toBeGreaterThan(1024);
});

test('a record that outlasts its month is found from the later one', async () => {
	const symptomLogs = [
		{ id: 'short', day: '2026-01-10' },
		{ id: 'long', day: '2026-01-10', lastDay: '2026-04-02' },
		{ id: 'ongoing', day: '2026-01-10', ongoing: true },
	];
	await seedRecords({ symptomLogs });
	await reopen();
	const idsFrom = async (from) => (await readRecords('symptomLogs', { from })).map(({ id }) => id);
	expect(await idsFrom('2026-04-02')).toEqual(['long', 'ongoing']);
	expect(await idsFrom('2026-04-03')).toEqual(['ongoing']);
});

test('any run of changes and relaunches stores exactly what a plain map would', async () => {
	const id = fc.integer({ min: 0, max: 15 }).map((number) => `e${number}`);
	const day = fc.integer({ min: 0, max: 70 }).map((offset) => shiftDay('2026-01-01', offset));
	const text = fc
		.tuple(fc.string({ unit: 'binary', maxLength: 8 }), fc.constantFrom(1, 2500))
		.map(([piece, times]) => piece.repeat(times));
	const edit = fc.record({ id, day, text, isRemoval: fc.constantFrom(false, false, true) });
	const step = fc.record({ edits: fc.array(edit, { maxLength: 6 }), relaunches: fc.boolean() });

	await fc.assert(
		fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
			disk.reset();
			await reopen();
			const expected = new Map();
			for (const { edits, relaunches } of steps) {
				await transact(async ({ read, put, remove }) => {
					await read('journalEntries');
					for (const { isRemoval, ...record } of edits) {
						if (isRemoval) remove('journalEntries', record.id);
						else put('journalEntries', record);
						expected.set(record.id, isRemoval ? null : record);
					}
				});
				if (relaunches) await reopen();
				expect(await contents()).toEqual(
					sortedBy([...expected.values()].filter(Boolean), (record) => record.id),
				);
			}
			await whenSaved();
		}),
		{ seed: 7, numRuns: 40 },
	);
});
