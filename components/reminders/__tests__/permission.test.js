import { screen } from '@testing-library/react-native';

import { launchApp, press, relaunchApp, returnAt, wait } from '@/testing/app';
import { medicineRecord } from '@/testing/medicines';
import { notifications } from '@/testing/reminders';

const BACLOFEN = medicineRecord({ times: ['20:00'], remindersOn: true });

async function launch(options) {
	await launchApp({ records: { medicines: [BACLOFEN] }, ...options });
	await wait(600);
}

const banner = () => screen.queryByText(/reminders (are off|may come late|couldn’t be set)/i);

test('permission given in onboarding leaves Today without a banner', async () => {
	notifications.status = 'unasked';
	await launch({ profile: null });
	await press('Allow reminders');
	expect(screen.getByText('Reminders are on')).toBeOnTheScreen();
	await press('Get started');
	expect(banner()).toBeNull();
});

test('permission skipped in onboarding is offered on Today', async () => {
	notifications.status = 'unasked';
	await launch({ profile: null });
	await press('Get started');
	await press('Reminders are off: Turn on');
	expect(banner()).toBeNull();
});

test('after a refusal Today leads to the system’s settings, and a yes there arms the reminders', async () => {
	Object.assign(notifications, { status: 'unasked', answer: 'denied' });
	await launch();
	await press('Reminders are off: Turn on');
	expect(notifications.armed()).toEqual([]);

	// Android goes on saying that it never asked.
	notifications.status = 'unasked';
	await relaunchApp();
	await press('Reminders are off: Open settings');
	expect(notifications.openedSettings).toEqual(['notifications']);

	notifications.status = 'granted';
	await returnAt('2027-02-10T09:05');
	await wait(600);
	expect(banner()).toBeNull();
	expect(notifications.armed()[0].title).toBe('Dose at 20:00');
});

test('a hidden banner comes back after a month', async () => {
	notifications.status = 'denied';
	await launch({ records: {} });
	await press('Hide for a month');
	await relaunchApp({ now: '2027-03-09T09:00' });
	expect(banner()).toBeNull();
	await returnAt('2027-03-10T09:00');
	expect(banner()).toBeOnTheScreen();
});

test('with exact alarms off reminders are armed, Today offers the setting, and a yes arms them anew', async () => {
	notifications.isExact = false;
	await launch();
	const count = notifications.armed().length;
	expect(count).toBeGreaterThan(0);
	await press('Reminders may come late: Allow exact alarms');
	expect(notifications.openedSettings).toEqual(['alarms']);

	Object.assign(notifications, { isExact: true, scheduleCount: 0 });
	await returnAt('2027-02-10T09:05');
	await wait(600);
	expect(banner()).toBeNull();
	expect(notifications.scheduleCount).toBe(count);
});

test('a reminder that cannot be armed holds up no other, is reported, and can be tried again', async () => {
	notifications.beforeSchedule = (id) => {
		if (id.includes('2027-02-10')) throw new Error('No room');
	};
	await launch();
	const count = notifications.armed().length;
	expect(count).toBeGreaterThan(0);

	notifications.beforeSchedule = null;
	await press('Some reminders couldn’t be set: Try again');
	expect(notifications.armed()).toHaveLength(count + 1);
	expect(banner()).toBeNull();
});

test('the Medicines tab says how far reminders reach, or that they are off', async () => {
	await launch({ url: '/medicines' });
	expect(screen.getByText(/^Reminders are set until 23 Feb 2027, 20:00/)).toBeOnTheScreen();

	notifications.status = 'muted';
	await returnAt('2027-02-10T09:05');
	expect(screen.queryByText(/^Reminders are set/)).toBeNull();
	expect(screen.getByText('Dose reminders are off')).toBeOnTheScreen();
});

test('Settings turns on names and the journal reminder, which are off at first', async () => {
	await launch({ url: '/settings' });
	expect(JSON.stringify(notifications.armed())).not.toMatch(/Baclofen|journal/);

	await press('Show names in reminders', 'switch');
	await press('Daily journal reminder', 'switch');
	await press('Journal reminder time: 20:00');
	await press('Hour 18', 'radio');
	expect(notifications.armed().slice(0, 2)).toMatchObject([
		{ title: 'How was today?', fireAt: new Date('2027-02-10T18:00').getTime() },
		{ title: 'Dose at 20:00', body: 'Baclofen 10 mg' },
	]);
});
