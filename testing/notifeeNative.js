// Stands in for notifee's native module, under its real JavaScript and validators. Its faults
// follow the library's Objective-C (in the package) and Java (in its repository).
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const IOS_LIMIT = 64;
const INEXACT_ALARM_TYPES = [0, 1];
const EVENT = 'app.notifee.notification-event';

const headlessTasks = new Map();
const isPending = ({ trigger }) => trigger.timestamp > Date.now();

export const phone = {
	reset() {
		Object.assign(phone, {
			/** -1 never asked, 0 denied, 1 allowed, 2 provisional. */
			authorization: 1,
			answer: 1,
			allowsExactAlarms: true,
			blockedChannels: [],
			channels: new Map(),
			categories: [],
			triggers: new Map(),
			openedSettings: [],
		});
	},

	/** Whether a notification that came due now would be seen. */
	canShow: ({ notification, hasAlarm }) =>
		phone.authorization > 0 &&
		hasAlarm &&
		(!IS_ANDROID ||
			(phone.channels.has(notification.android.channelId) &&
				!phone.blockedChannels.includes(notification.android.channelId))),

	/** What is on show, as its user meets it. */
	shown: () =>
		[...phone.triggers.values()]
			.filter((entry) => !isPending(entry) && phone.canShow(entry))
			.map(({ notification }) => (IS_ANDROID ? onAndroid(notification) : onIos(notification))),

	/** Sends an event. On Android, one from the background resolves when the app may be stopped. */
	async send(type, detail, { inBackground }) {
		if (inBackground && IS_ANDROID) return headlessTasks.get(EVENT)()({ type, detail });
		DeviceEventEmitter.emit(inBackground ? `${EVENT}-background` : EVENT, { type, detail });
	},
};

const fromHtml = (html) =>
	html
		.replace(/\s+/g, ' ')
		.replace(/<br>/g, '\n')
		.replace(/<[^>]*>?/g, '')
		.replace(/&lt;/g, '<')
		.replace(/&amp;/g, '&');

const onAndroid = ({ id, title, body, android }) => ({
	id,
	title: fromHtml(title),
	body: fromHtml(android.style?.text ?? body),
	buttons: (android.actions ?? []).map((action) => fromHtml(action.title)),
	hasSound: Boolean(phone.channels.get(android.channelId).sound),
	opensApp: Boolean(android.pressAction?.launchActivity),
});

const onIos = ({ id, title, body, ios }) => ({
	id,
	title,
	body,
	buttons: (phone.categories.find((category) => category.id === ios.categoryId)?.actions ?? []).map(
		(action) => action.title,
	),
	hasSound: Boolean(ios.sound),
	opensApp: true,
});

const settings = async () => ({
	// Android reports "never asked" as denied.
	authorizationStatus: IS_ANDROID ? Math.max(phone.authorization, 0) : phone.authorization,
	android: { alarm: phone.allowsExactAlarms ? 1 : 0 },
});

const idsWhere = (test) => [...phone.triggers].filter(([, entry]) => test(entry)).map(([id]) => id);

AppRegistry.registerHeadlessTask = (name, task) => headlessTasks.set(name, task);

NativeModules.NotifeeApiModule = {
	ANDROID_API_LEVEL: 34,
	addListener() {},
	removeListeners() {},
	getNotificationSettings: settings,
	requestPermission() {
		if (phone.authorization === -1) phone.authorization = phone.answer;
		return settings();
	},
	isChannelBlocked: async (id) => phone.blockedChannels.includes(id),
	async createChannels(channels) {
		// Only the name of an existing channel can change.
		for (const channel of channels)
			phone.channels.set(channel.id, {
				...(phone.channels.get(channel.id) ?? channel),
				name: channel.name,
			});
	},
	setNotificationCategories: async (categories) => void (phone.categories = categories),

	// It checks no permission, and reports neither a refused alarm nor a full list.
	async createTriggerNotification(notification, trigger) {
		const hasAlarm =
			!IS_ANDROID ||
			phone.allowsExactAlarms ||
			INEXACT_ALARM_TYPES.includes(trigger.alarmManager.type);
		phone.triggers.set(notification.id, { notification, trigger, hasAlarm });
		if (!IS_ANDROID)
			for (const id of idsWhere(isPending).slice(IOS_LIMIT)) phone.triggers.delete(id);
	},
	getTriggerNotificationIds: async () => idsWhere((entry) => isPending(entry) || !entry.hasAlarm),
	getDisplayedNotifications: async () => phone.shown().map(({ id }) => ({ id })),
	cancelNotification: async (id) => void phone.triggers.delete(id),
	cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => phone.triggers.delete(id)),
	cancelAllNotifications: async () => phone.triggers.clear(),
	openNotificationSettings: async () => void phone.openedSettings.push('notifications'),
	openAlarmPermissionSettings: async () => void phone.openedSettings.push('alarms'),
};
