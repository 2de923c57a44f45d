import { act } from '@testing-library/react-native';

import { launchApp, returnAt, wait } from '@/testing/app';
import { registerSheet } from '../overlays';

test('a change of zone restarts the app once, and not while a form is open', async () => {
	const reload = jest.spyOn(globalThis.expo, 'reloadAppAsync');
	await launchApp();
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
