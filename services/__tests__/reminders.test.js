import { Linking, Platform } from 'react-native';

import { phone } from '@/testing/notifeeNative';
import { isAwayForDialog } from '../systemDialog';

// notifee looks for its native module as it loads, so both come after the double.
const { AlarmType, EventType } = require('@notifee/react-native');
const reminders = jest.requireActual('../reminders');

const NOW = Date.parse('2027-02-10T07:00:00+01:00');
const AT = Date.parse('2027-02-10T08:00:00+01:00');
const LABELS = {
	kinds: { dose: 'Doses', appointment: 'Appointments', journal: 'Journal' },
	buttons: { taken: 'Taken', skipped: 'Skipped', snooze: 'Snooze' },
};
const IS_ANDROID = Platform.OS === 'android';

function shownWhenDue() {
	jest.setSystemTime(AT);
	return phone.shown();
}

beforeEach(async () => {
	jest.useFakeTimers({ now: NOW });
	jest.spyOn(Platform, 'Version', 'get').mockReturnValue(IS_ANDROID ? 34 : '18.0');
	phone.reset();
	await reminders.setLabels(LABELS);
});

test('a reminder shows at its time, with a sound and its buttons, and opens the app', async () => {
	expect(await reminders.schedule('a', AT, 'Title', 'Body', { buttons: 'answer' })).toBe(true);
	expect(phone.shown()).toEqual([]);
	expect(shownWhenDue()).toEqual([
		{
			id: 'a',
			title: 'Title',
			body: 'Body',
			buttons: ['Taken', 'Skipped', 'Snooze'],
			hasSound: true,
			opensApp: true,
		},
	]);
});

test('each kind shows, with no buttons unless they are asked for', async () => {
	await reminders.schedule('a', AT, 'T', 'B', { kind: 'appointment' });
	await reminders.schedule('b', AT, 'T', 'B', { kind: 'journal' });
	await reminders.schedule('c', AT, 'T', 'B', { buttons: 'snooze' });
	expect(shownWhenDue().map(({ buttons }) => buttons)).toEqual([[], [], ['Snooze']]);
});

test('a user’s text is shown as it was typed', async () => {
	const text = '<b>Iron</b> &amp; C <5 mg\nwith food';
	await reminders.schedule('a', AT, text, text);
	expect(shownWhenDue()).toMatchObject([{ title: text, body: text }]);
});

test('Android’s question about notifications is not taken for the user leaving', async () => {
	const asking = reminders.requestPermission();
	expect(isAwayForDialog()).toBe(IS_ANDROID);
	await asking;
	expect(isAwayForDialog()).toBe(false);
});

test('a time that has passed is declined, where notifee would throw', async () => {
	expect(await reminders.schedule('a', NOW, 'T', 'B')).toBe(false);
});

test.each([-1, 0])('with authorization %i, nothing is armed and it says so', async (value) => {
	phone.authorization = value;
	expect(await reminders.schedule('a', AT, 'T', 'B')).toBe(false);
	expect(await reminders.heldIds()).toEqual([]);
});

test('the same id replaces a reminder, and cancelling withdraws one that is on show', async () => {
	await reminders.schedule('a', AT, 'Old', 'B');
	await reminders.schedule('a', AT, 'New', 'B');
	await reminders.schedule('later', AT + 1000, 'T', 'B');
	expect(shownWhenDue()).toMatchObject([{ title: 'New' }]);
	expect(await reminders.heldIds()).toEqual(['later', 'a']);

	await reminders.cancel('a');
	expect(await reminders.heldIds()).toEqual(['later']);
	await reminders.cancelAll();
	expect(await reminders.heldIds()).toEqual([]);
});

test('permission is reported before and after the question', async () => {
	phone.authorization = -1;
	expect(await reminders.permission()).toEqual({ status: 'unasked', isExact: true });
	expect(await reminders.requestPermission()).toBe('granted');
	expect((await reminders.permission()).status).toBe('granted');
});

test('a refusal is reported by the request, since Android forgets it', async () => {
	Object.assign(phone, { authorization: -1, answer: 0 });
	expect(await reminders.requestPermission()).toBe('denied');
	expect((await reminders.permission()).status).toBe(IS_ANDROID ? 'unasked' : 'denied');
});

describe.each([false, true])('with the app in the background: %s', (inBackground) => {
	test('taps and deliveries come back with their subject, and other events do not', async () => {
		const handle = jest.fn();
		reminders.onReminderEvent(handle);
		const subject = { at: 'eight', doses: ['one'] };
		await reminders.schedule('a', AT, 'T', 'B', { kind: 'dose', buttons: 'answer', subject });
		const { notification } = phone.triggers.get('a');

		for (const [type, detail] of [
			[EventType.TRIGGER_NOTIFICATION_CREATED, { notification }],
			[EventType.DELIVERED, { notification }],
			[EventType.ACTION_PRESS, { notification, pressAction: { id: 'taken' } }],
			[EventType.PRESS, { notification, pressAction: { id: 'default' } }],
			[EventType.DISMISSED, { notification }],
			[EventType.APP_BLOCKED, { blocked: true }],
		])
			await phone.send(type, detail, { inBackground });

		expect(handle.mock.calls.flat()).toEqual(
			['delivered', 'taken', 'open'].map((action) => ({ action, kind: 'dose', subject })),
		);
	});
});

if (IS_ANDROID) {
	test('an alarm is exact and wakes a dozing phone', async () => {
		await reminders.schedule('a', AT, 'T', 'B');
		expect(phone.triggers.get('a').trigger).toMatchObject({
			repeatFrequency: -1,
			alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
		});
	});

	test('with exact alarms off a reminder still comes, and the setting can be opened', async () => {
		phone.allowsExactAlarms = false;
		await reminders.schedule('a', AT, 'T', 'B');
		expect(shownWhenDue()).toHaveLength(1);
		expect(await reminders.permission()).toEqual({ status: 'granted', isExact: false });
		await reminders.openAlarmSettings();
		await reminders.openSettings();
		expect(phone.openedSettings).toEqual(['alarms', 'notifications']);
	});

	test('a blocked dose channel is told apart from a full permission', async () => {
		phone.blockedChannels = ['dose'];
		expect((await reminders.permission()).status).toBe('muted');
	});

	test('before Android 13 there is no question to ask, so off means denied', async () => {
		jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
		phone.authorization = 0;
		expect((await reminders.permission()).status).toBe('denied');
	});

	test('a closed app is kept running until its handler has finished', async () => {
		let isSaved = false;
		reminders.onReminderEvent(async () => {
			await new Promise((resolve) => setTimeout(resolve, 100));
			isSaved = true;
		});
		await reminders.schedule('a', AT, 'T', 'B');
		const detail = { ...phone.triggers.get('a'), pressAction: { id: 'taken' } };
		const task = phone.send(EventType.ACTION_PRESS, detail, { inBackground: true });
		const wasSavedAtStop = task.then(() => isSaved);
		await jest.advanceTimersByTimeAsync(100);
		expect(await wasSavedAtStop).toBe(true);
	});
} else {
	test('a provisional permission counts, and settings open on the app’s page', async () => {
		phone.authorization = 2;
		expect((await reminders.permission()).status).toBe('granted');
		await reminders.openSettings();
		expect(Linking.openSettings).toHaveBeenCalled();
	});
}
