import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { launchApp, press, returnAt } from '@/testing/app';
import { dosesOn, medicineRecord } from '@/testing/medicines';

test('after a break Today is at its top, where the doses are, but not after a glance away', async () => {
	const { scrollTo } = ScrollView.prototype;
	await launchApp({ now: '2027-02-10T09:00' });
	scrollTo.mockClear();
	await returnAt('2027-02-10T09:01');
	expect(scrollTo).not.toHaveBeenCalled();
	await returnAt('2027-02-10T14:00');
	expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('yesterday’s "Taken" message says so, and can still be undone', async () => {
	await launchApp({ records: { medicines: [medicineRecord()] }, now: '2027-02-10T08:00' });
	await press(/^Taken: /);
	expect(screen.getByText('Taken: Baclofen 10 mg, 08:00')).toBeOnTheScreen();
	await returnAt('2027-02-11T08:00');
	expect(screen.getByText('Yesterday · Taken: Baclofen 10 mg, 08:00')).toBeOnTheScreen();
	await press('Undo');
	expect(await dosesOn('2027-02-10')).toMatchObject([{ status: 'missed' }]);
});
