// Local notifications on a phone. Nothing else in the app knows about notifee.
import notifee, {
	AlarmType,
	AndroidCategory,
	AndroidImportance,
	AndroidNotificationSetting,
	AndroidStyle,
	AuthorizationStatus,
	EventType,
	TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { PALETTES } from '@/constants/palette';
import { BUTTON_SETS } from '@/constants/reminders';
import { inSystemDialog } from './systemDialog';

const IS_ANDROID = Platform.OS === 'android';
const FIRST_ANDROID_THAT_ASKS = 33;

let buttonLabels = {};

const isAllowed = ({ authorizationStatus }) => authorizationStatus > AuthorizationStatus.DENIED;
const allowsExactAlarms = ({ android }) => android.alarm !== AndroidNotificationSetting.DISABLED;

// Android reads a notification's text as HTML.
const literal = (text) =>
	IS_ANDROID ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>') : text;

export const capabilities = { worksWhenClosed: true, opensSettings: true };

async function statusOf(settings) {
	if (isAllowed(settings)) return (await notifee.isChannelBlocked('dose')) ? 'muted' : 'granted';
	const mayAsk = IS_ANDROID
		? Platform.Version >= FIRST_ANDROID_THAT_ASKS
		: settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
	return mayAsk ? 'unasked' : 'denied';
}

/**
 * `status` is `granted`, `muted` (all but dose reminders), `denied` or `unasked`. Android cannot
 * tell the last two apart and says `unasked`. Reminders can come late unless `isExact`.
 */
export async function permission() {
	const settings = await notifee.getNotificationSettings();
	return { status: await statusOf(settings), isExact: allowsExactAlarms(settings) };
}

/** Shows the system's question. Resolves with `granted` or `denied`. */
export async function requestPermission() {
	const settings = await inSystemDialog(() => notifee.requestPermission({ badge: false }));
	return isAllowed(settings) ? 'granted' : 'denied';
}

export const openSettings = () =>
	IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings();

export const openAlarmSettings = () => notifee.openAlarmPermissionSettings();

/** Names Android's channels and iOS's buttons. It must come before the first `schedule`. */
export async function setLabels({ kinds, buttons }) {
	buttonLabels = buttons;
	await notifee.createChannels(
		Object.entries(kinds).map(([id, name]) => ({
			id,
			name,
			sound: 'default',
			importance: id === 'journal' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
		})),
	);
	await notifee.setNotificationCategories(
		Object.entries(BUTTON_SETS).map(([id, actions]) => ({
			id,
			actions: actions.map((action) => ({ id: action, title: buttons[action] })),
		})),
	);
}

const androidOptions = (body, { kind, buttons }) => ({
	channelId: kind,
	category: AndroidCategory.REMINDER,
	smallIcon: 'ic_notification',
	color: PALETTES.light.primary,
	showTimestamp: true,
	style: { type: AndroidStyle.BIGTEXT, text: literal(body) },
	pressAction: { id: 'default' },
	actions: (BUTTON_SETS[buttons] ?? []).map((id) => ({
		title: literal(buttonLabels[id]),
		pressAction: { id },
	})),
});

/**
 * Arms a reminder for `fireAt` (milliseconds), in place of any with that id. `subject` comes back
 * with its events. Resolves with false when permission is lacking or the time has passed.
 */
export async function schedule(id, fireAt, title, body, { kind = 'dose', buttons, subject } = {}) {
	const settings = await notifee.getNotificationSettings();
	if (!isAllowed(settings) || fireAt <= Date.now()) return false;
	// An exact alarm that is not allowed is accepted, and then never rings.
	const type = allowsExactAlarms(settings)
		? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
		: AlarmType.SET_AND_ALLOW_WHILE_IDLE;
	await notifee.createTriggerNotification(
		{
			id,
			title: literal(title),
			body: literal(body),
			data: { reminder: JSON.stringify({ kind, subject }) },
			android: androidOptions(body, { kind, buttons }),
			ios: { sound: 'default', ...(buttons && { categoryId: buttons }) },
		},
		{ type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type } },
	);
	return true;
}

/** Withdraws a reminder, whether it is armed or on show. */
export const cancel = (id) => notifee.cancelNotification(id);

export const cancelAll = () => notifee.cancelAllNotifications();

/** The ids of all that is armed or on show. */
export async function heldIds() {
	const armed = await notifee.getTriggerNotificationIds();
	const shown = await notifee.getDisplayedNotifications();
	return [...armed, ...shown.map(({ id }) => id)];
}

const ACTION_OF_EVENT = {
	[EventType.DELIVERED]: () => 'delivered',
	[EventType.PRESS]: () => 'open',
	[EventType.ACTION_PRESS]: ({ pressAction }) => pressAction.id,
};

/**
 * Calls `handle({ action, kind, subject })`, where `action` is `delivered`, `open` or a button.
 * With the app closed, Android keeps it running until the handler's promise settles.
 */
export function onReminderEvent(handle) {
	async function forward({ type, detail }) {
		const action = ACTION_OF_EVENT[type]?.(detail);
		const reminder = detail.notification?.data?.reminder;
		if (action && reminder) await handle({ action, ...JSON.parse(reminder) });
	}
	notifee.onBackgroundEvent(forward);
	notifee.onForegroundEvent(forward);
}
