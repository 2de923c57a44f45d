import { fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { File, Paths } from 'expo-file-system';

import { createLocalBilling } from '@/services/localBilling';
import { openData, readRecords, useData } from '@/store/data';
import { deleteAll } from '@/store/deleteAll';
import { useModelDownload } from '@/store/modelDownload';
import { killApp, launchApp, press, relaunchApp, returnAt, setAppState, wait } from '@/testing/app';
import { disk } from '@/testing/asyncStorage';
import { appStore } from '@/testing/billing';
import { files } from '@/testing/files';
import { entitlements, fatigueDays, savedSummary, tenDoses, times } from '@/testing/premiumRecords';
import { model } from '@/testing/summarizer';

jest.mock('@/services/billing', () => require('@/testing/billing'));
jest.mock('@/services/summarizer', () => require('@/testing/summarizer'));
jest.mock('expo-keep-awake', () => ({
	activateKeepAwakeAsync: jest.fn(),
	deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
	appStore.billing = null;
	model.reset();
	useModelDownload.setState(useModelDownload.getInitialState());
});

const openWithPremium = (url, records) => launchApp({ url, records: { entitlements, ...records } });
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const isLocked = () => screen.queryByRole('button', { name: 'Restore purchases' }) !== null;
const goOffline = () => {
	for (const method of ['getProducts', 'purchase', 'restore', 'currentEntitlements']) {
		jest.spyOn(appStore.billing, method).mockRejectedValue(new Error('Offline'));
	}
};

let lastSpot = 0;

/** A tremor's double tap, whose second half lands on what the first has put under the finger. */
async function tapTwice(...names) {
	// Each test sets the clock back, so the same spot would echo the test before it.
	const nativeEvent = { pageX: 100, pageY: (lastSpot += 50) };
	for (const name of names) {
		fireEvent.press(await screen.findByRole('button', { name }), { nativeEvent });
		await wait(100);
	}
	await wait(600);
}

describe('the paywall', () => {
	test.each(['/patterns', '/summary'])('stands in for %s when a link opens it', async (url) => {
		await launchApp({ url });
		expectText(/^Nothing is charged/);
		expectText(/1\.1\sGB.*2\.5\sGB/);
		expect(
			screen.getAllByRole('button', { name: /^(Monthly|Yearly|Lifetime Access)/ }),
		).toHaveLength(3);
		expect(screen.queryByText(/Generate|Not enough data/)).toBeNull();
	});

	test('acceptance check 8: buying opens the summary, and Restore does after a reinstall', async () => {
		await launchApp({ url: '/more' });
		await press(/^Health Summary/, 'link');
		await press(/^Lifetime Access/);
		expectText('Generate');

		await killApp();
		disk.reset();
		await launchApp({ url: '/summary' });
		expect(isLocked()).toBe(true);
		await press('Restore purchases');
		expectText('Generate');
	});

	test('a double tap buys one plan', async () => {
		await launchApp({ url: '/paywall' });
		await tapTwice(/^Yearly/, /^Lifetime Access/);
		expect(await readRecords('entitlements')).toMatchObject([{ productId: 'yearly' }]);
	});

	test.each([
		[/^Download/, false],
		[/^Generate/, true],
	])('a double tap on a plan does not also press %s', async (name, isDownloaded) => {
		model.isDownloaded = isDownloaded;
		await launchApp({ url: '/summary' });
		await tapTwice(/^Monthly/, name);
		expect(model.signal).toBeNull();
	});

	test('a purchase survives Delete all and a restart', async () => {
		await launchApp({ url: '/paywall' });
		await press(/^Yearly/);
		await killApp();
		appStore.billing = null;
		await openData();
		await deleteAll();
		await launchApp({ url: '/summary', now: '2027-06-01T09:00' });
		expectText('Generate');
	});

	test.each([
		[async () => ({ outcome: 'cancelled' }), /was cancelled/],
		[async () => ({ outcome: 'refused' }), /refused the purchase/],
		[() => Promise.reject(new Error('Offline')), /couldn’t be reached/],
	])(
		'a purchase that does not go through says so and changes nothing (%#)',
		async (purchase, message) => {
			await launchApp({ url: '/patterns' });
			appStore.billing.purchase = purchase;
			await press(/^Monthly/);
			expectText(message);
			expect(await readRecords('entitlements')).toEqual([]);
		},
	);

	test('without the store, a subscription lasts 7 days from its last check', async () => {
		await launchApp({ url: '/patterns' });
		await press(/^Monthly/);
		await returnAt('2027-02-12T09:00');
		goOffline();
		await relaunchApp({ url: '/patterns', now: '2027-02-19T08:55' });
		expect(isLocked()).toBe(false);
		await relaunchApp({ url: '/patterns', now: '2027-02-19T09:05' });
		expect(isLocked()).toBe(true);
	});

	test('Lifetime Access outlasts an unreachable store, but not a refund', async () => {
		await openWithPremium('/patterns');
		goOffline();
		await relaunchApp({ url: '/patterns', now: '2037-02-10T09:00' });
		expect(isLocked()).toBe(false);
		appStore.billing = createLocalBilling([]);
		await returnAt('2037-02-11T09:00');
		expect(isLocked()).toBe(true);
	});

	test('a slow check that starts during a purchase does not undo it', async () => {
		await launchApp({ url: '/paywall' });
		await press(/^Monthly/);
		const { purchase, currentEntitlements } = appStore.billing;
		const after = (delay, answer) => new Promise((resolve) => setTimeout(resolve, delay, answer));
		appStore.billing.purchase = (id) => after(2000, id).then(purchase);
		appStore.billing.currentEntitlements = () => after(4000, currentEntitlements());

		await press(/^Lifetime Access/);
		await setAppState('inactive');
		await setAppState('active');
		await wait(10_000);
		expect(await readRecords('entitlements')).toContainEqual(
			expect.objectContaining({ productId: 'lifetime' }),
		);
	});

	test('Settings restores too, and the store is not opened before that', async () => {
		await launchApp({ url: '/settings' });
		expect(appStore.billing).toBeNull();
		await press('Restore purchases');
		expectText('No purchase was found to restore.');
		await appStore.billing.purchase('lifetime');
		await press('Restore purchases');
		expectText('Purchases restored');
	});
});

describe('Patterns', () => {
	const withHeat = (total) =>
		fatigueDays([...times(4, [7, true]), ...times(3, [6]), ...times(total - 7, [2])]);

	test('acceptance check 5: 10 logged days are not enough, and 14 give a lift', async () => {
		await openWithPremium('/patterns', withHeat(10));
		expectText('Not enough data');
		expectText(/^Log 4 more days/);

		await openWithPremium('/patterns', withHeat(14));
		expectText('Lift 2.00');
		expectText(/4 of 4 days with Heat; 7 of 14 logged days/);
		expectText(/^Early/);
		expectText(/association, not cause/);
		expect(screen.getByRole('img', { name: /Heat on 4 days/ })).toBeOnTheScreen();
	});

	test('S5: with no day at 5 or more, it says so in words', async () => {
		await openWithPremium('/patterns', fatigueDays(times(14, [3, true])));
		expectText('No symptom has reached 5');
		expect(screen.queryByText(/Lift|NaN/)).toBeNull();
	});
});

describe('the Health Summary', () => {
	test('acceptance check 7: offline, Generate gives a summary with adherence, which saves', async () => {
		await openWithPremium('/summary', tenDoses);
		goOffline();
		await relaunchApp({ url: '/summary' });
		await press('Generate');
		expectText('Not medical advice.');
		expectText('Adherence');
		expectText(/60% \(6 taken, 2 skipped, 2 missed\)/);
		await press('Save');
		expect(await readRecords('healthSummaries')).toMatchObject([
			{ rangeStart: '2027-01-12', rangeEnd: '2027-02-10', text: expect.stringContaining('60%') },
		]);
	});

	test('only the chosen days are counted', async () => {
		await openWithPremium('/summary', tenDoses);
		await press('7 days', 'radio');
		await press('Generate');
		expectText(/100% \(5 taken, 0 skipped, 0 missed\)/);
	});

	test.each([
		['a model error', { failure: new Error('Out of memory') }],
		['a broken reply', { reply: '{"overview": "A ste' }],
	])('%s shows the failure and changes no record', async (_, fault) => {
		await openWithPremium('/summary', tenDoses);
		const records = () => ({ ...useData.getState().shelves, device: null });
		const before = records();
		Object.assign(model, fault);
		await press('Generate');
		expectText('Summary couldn’t be generated');
		expect(records()).toEqual(before);
	});

	test('Cancel stops the model quietly, and leaving the app stops it with a reason', async () => {
		await openWithPremium('/summary');
		model.isSlow = true;
		await press('Generate');
		await press('Cancel');
		expect(model.signal.aborted).toBe(true);
		expect(screen.queryByText(/couldn’t be generated/)).toBeNull();

		await press('Generate');
		// As when Control Centre or a call's banner covers an iPhone's screen.
		await setAppState('inactive');
		expect(model.signal.aborted).toBe(false);
		await setAppState('background');
		expect(model.signal.aborted).toBe(true);
		expectText(/the app left the screen/);
	});

	test('the screen is kept on for a download, on any page, and while the model writes', async () => {
		const holders = new Set();
		activateKeepAwakeAsync.mockImplementation(async (tag) => holders.add(tag));
		deactivateKeepAwake.mockImplementation(async (tag) => holders.delete(tag));
		Object.assign(model, { isDownloaded: false, isSlow: true });
		await openWithPremium('/summary');
		await press(/^Download/);
		await press('Back');
		expect(holders.size).toBe(1);

		await relaunchApp({ url: '/summary' });
		await press('Cancel');
		expect(holders.size).toBe(0);

		model.isDownloaded = true;
		await relaunchApp({ url: '/summary' });
		await press('Generate');
		expect(holders.size).toBe(1);
		await press('Cancel');
		expect(holders.size).toBe(0);
	});

	test('a kill for low memory is reported once, at the next visit', async () => {
		await openWithPremium('/summary', { device: [{ isWritingSummary: true }] });
		expectText('Summary couldn’t be generated');
		await relaunchApp({ url: '/summary' });
		expect(screen.queryByText(/couldn’t be generated/)).toBeNull();
	});

	test('the download states its size, and can fail, be cancelled and be retried', async () => {
		Object.assign(model, { isDownloaded: false, failure: new Error('Offline') });
		await openWithPremium('/summary');
		await press(/^Download \(1\.1\sGB\)/);
		expectText(/^The download failed/);

		Object.assign(model, { failure: null, isSlow: true });
		await press('Try again');
		expectText(/^50% of 1\.1\sGB/);
		await press('Cancel');

		model.isSlow = false;
		await press(/^Download/);
		expectText('Generate');
	});

	test('a double tap on a saved summary does not delete it', async () => {
		await launchApp({ url: '/summary', records: { healthSummaries: [savedSummary] } });
		await tapTwice(/1 Jan 2027 to 31 Jan 2027/, 'Delete');
		expect(await readRecords('healthSummaries')).toHaveLength(1);
	});

	test('without Premium, a saved summary can be read, shared, deleted and brought back', async () => {
		printToFileAsync.mockImplementation(async ({ html }) => {
			const file = new File(Paths.cache, 'Print', 'printed.pdf');
			file.create({ intermediates: true });
			file.write(html);
			return file;
		});
		await launchApp({ url: '/summary', records: { healthSummaries: [savedSummary] } });
		await press(/1 Jan 2027 to 31 Jan 2027/);
		await press('Share as text');
		await press('Share as PDF');
		const text = expect.stringContaining('Vitamin D');
		expect(files.shared).toEqual([
			{ name: 'health-summary-2027-01-31.txt', mimeType: 'text/plain', text },
			{ name: 'health-summary-2027-01-31.pdf', mimeType: 'application/pdf', text },
		]);

		await press('Delete');
		expect(await readRecords('healthSummaries')).toEqual([]);
		await press('Undo');
		expect(await readRecords('healthSummaries')).toMatchObject([savedSummary]);
	});
});
