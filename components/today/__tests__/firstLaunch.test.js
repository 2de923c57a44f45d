import { screen } from '@testing-library/react-native';

import { COLLECTIONS } from '@/constants/collections';
import { readRecords } from '@/store/data';
import { launchApp, press, relaunchApp, type } from '@/testing/app';

test('onboarding keeps the chosen language and name, and leads to Today', async () => {
	await launchApp({ profile: null, url: '/more' });
	await type('Your name (optional)', ' Sam ');
	await press('Italiano', 'radio');
	await press('Inizia');
	expect(screen.getByRole('heading', { name: 'Oggi' })).toBeOnTheScreen();

	await relaunchApp();
	expect(screen.getByText('Ciao, Sam · Mercoledì 10 febbraio')).toBeOnTheScreen();
});

test('acceptance check 1: a fresh install shows add prompts on Today and holds no records', async () => {
	await launchApp({ profile: null });
	await press('Get started');

	for (const name of ['Add a medicine', 'Log Fatigue', 'Quick add'])
		expect(screen.getByRole('button', { name })).toBeOnTheScreen();
	expect(screen.getByText('Add what you take to see each dose when it is due.')).toBeOnTheScreen();
	expect(screen.getByRole('radio', { name: 'Mood 2, Low' })).not.toBeChecked();

	const inUse = [];
	for (const collection of Object.keys(COLLECTIONS))
		if ((await readRecords(collection)).length) inUse.push(collection);
	expect(inUse).toEqual(['profile']);
});
