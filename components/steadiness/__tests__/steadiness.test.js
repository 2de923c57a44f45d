import { fireEvent, screen } from '@testing-library/react-native';

import { steadinessSessionSchema } from '@/schemas/steadinessSession';
import { readRecords } from '@/store/data';
import { launchApp, press, setAppState, type, wait } from '@/testing/app';

function touch(event, { offset = 0, identifier = 1 } = {}) {
	const point = {
		identifier,
		locationX: 144 + offset,
		locationY: 144,
		pageX: 190 + offset,
		pageY: 400,
	};
	fireEvent(screen.getByLabelText('Target'), event, {
		nativeEvent: { ...point, changedTouches: [point] },
	});
}

const rejection = () => screen.queryByText('Keep your finger on the target.');

test('acceptance check 6: a one-second touch is rejected, and a still finger with no move events saves', async () => {
	await launchApp({ url: '/steadiness' });
	expect(await screen.findByText(/Higher is steadier.*not a clinical test/)).toBeOnTheScreen();
	await press(/Hold still/, 'link');
	touch('responderGrant');
	await wait(1000);
	touch('responderEnd');
	expect(rejection()).toBeOnTheScreen();

	touch('responderGrant', { offset: 2 });
	await wait(10_100);
	await press('Left hand', 'radio');
	await type('Note', 'After coffee');
	await press('Save');

	const [session] = await readRecords('steadinessSessions');
	expect(steadinessSessionSchema.parse(session)).toEqual(session);
	expect(session).toMatchObject({
		score: 92,
		hand: 'left',
		day: '2027-02-10',
		note: 'After coffee',
	});
	expect(screen.getByRole('img', { name: /Left hand: 1 session, latest 92/ })).toBeOnTheScreen();

	await press(/Score 92/);
	await press('Delete session');
	await press('Delete');
	expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

test('leaving the app ends a hold, a second finger does not, and closing a result asks first', async () => {
	await launchApp({ url: '/steadiness/hold' });
	await screen.findByLabelText('Target');
	touch('responderGrant');
	await wait(3000);
	await setAppState('background');
	await setAppState('active');
	expect(rejection()).toBeOnTheScreen();

	touch('responderGrant');
	await wait(5000);
	touch('responderMove', { offset: 90, identifier: 2 });
	touch('responderEnd', { identifier: 2 });
	touch('responderMove', { offset: 7 });
	await wait(5100);
	expect(screen.getByText('Score 80 of 100')).toBeOnTheScreen();
	await press('Close');
	expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
