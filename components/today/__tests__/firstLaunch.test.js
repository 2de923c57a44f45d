import { screen } from '@testing-library/react-native';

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
