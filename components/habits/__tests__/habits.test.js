import { screen } from '@testing-library/react-native';

import { readRecords } from '@/store/data';
import { getProfile } from '@/store/profile';
import { launchApp, press, returnAt, type } from '@/testing/app';

const water = () => screen.getByRole('progressbar', { name: 'Water today' });

test('the first drink creates the habit, a drink can be undone, and midnight resets the total', async () => {
	await launchApp();
	expect(await readRecords('habits')).toEqual([]);
	await press('+250 ml of water');
	await press('+250 ml of water');
	expect(water()).toHaveAccessibilityValue({ text: '500 ml of 2,000 ml' });
	await press('Remove last drink');
	expect(await readRecords('habits')).toMatchObject([{ isHydration: true }]);

	await returnAt('2027-02-11T00:01');
	expect(water()).toHaveAccessibilityValue({ text: '0 ml of 2,000 ml' });
	expect(await readRecords('habitLogs')).toMatchObject([{ date: '2027-02-10', amount: 250 }]);
});

test('ounces are shown but ml are stored, and a goal left alone does not drift', async () => {
	await launchApp({ url: '/habits', profile: { unitVolume: 'oz' } });
	await press('+8.5 oz of water');
	expect(water()).toHaveAccessibilityValue({ text: '8.5 oz of 67.6 oz' });
	await press(/Hydration goal/);
	await press('Save');
	expect(getProfile().hydrationGoalMl).toBe(2000);
	await press(/Hydration goal/);
	await type('Daily goal in oz', '64');
	await press('Save');
	expect(getProfile().hydrationGoalMl).toBe(1892);
	expect(await readRecords('habits')).toMatchObject([{ dailyTarget: 1892 }]);
});

test('a habit is checked off up to its target, and its delete says how many logs go too', async () => {
	const walk = { id: 'walk', name: 'Walk', unit: 'min', dailyTarget: 20, isHydration: false };
	const log = (date) => ({ id: date, habitId: 'walk', date, amount: 5 });
	await launchApp({
		records: { habits: [walk], habitLogs: [log('2020-01-01'), log('2027-02-10')] },
	});
	await press('Walk, 5 of 20 min', 'checkbox');
	expect(screen.getByRole('checkbox', { name: 'Walk, 20 min' })).toBeChecked();
	await press('Walk, 20 min', 'checkbox');
	await press('Walk, 20 min', 'checkbox');

	await press('Edit habits and goal', 'link');
	await press(/Done today/);
	await type('Daily target', '0');
	await press('Save');
	expect(screen.getByRole('alert')).toHaveTextContent(/more than 0/);
	await press('Delete habit');
	expect(screen.getByText(/Its 2 check-offs are deleted with it/)).toBeOnTheScreen();
	await press('Delete');
	expect(await readRecords('habitLogs')).toEqual([]);
});
