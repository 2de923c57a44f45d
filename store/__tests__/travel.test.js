import { act } from '@testing-library/react-native';

import { killApp, launchApp, relaunchApp, returnAt, wait } from '@/testing/app';
import { registerSheet } from '../overlays';

const reload = jest.spyOn(globalThis.expo, 'reloadAppAsync');

beforeEach(async () => {
	await launchApp();
	reload.mockClear();
});

test('a change of zone restarts the app once, and not while a form is open', async () => {
	await returnAt('2027-02-10T10:00');
	expect(reload).not.toHaveBeenCalled();

	let closeSheet;
	act(() => void (closeSheet = registerSheet()));
	global.setTimeZone('America/New_York');
	await returnAt('2027-02-10T15:00');
	expect(reload).not.toHaveBeenCalled();

	act(closeSheet);
	await wait();
	await returnAt('2027-02-10T16:00');
	expect(reload).toHaveBeenCalledTimes(1);
});

test('so does opening it in JavaScript that has run without a screen since the old zone', async () => {
	await killApp();
	global.setTimeZone('America/New_York');
	await relaunchApp({ now: '2027-02-10T18:00' });
	expect(reload).toHaveBeenCalledTimes(1);
});
