import { disk } from './asyncStorage';
import { deviceLock } from './deviceLock';
import { files } from './files';
import { notifications } from './reminders';

jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorage'));
jest.mock('@/services/reminders', () => require('./reminders'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-local-authentication', () => require('./deviceLock').localAuthentication);
jest.mock('expo-screen-capture', () => require('./deviceLock').screenCapture);
jest.mock('expo-sharing', () => require('./files'));
jest.mock('expo-document-picker', () => require('./files'));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
	getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
	getCalendars: () => [
		{
			uses24hourClock: true,
			firstWeekday: 2,
			timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
		},
	],
}));

globalThis.expo.reloadAppAsync = async () => {};

beforeEach(() => disk.reset());
beforeEach(() => deviceLock.reset());
beforeEach(() => files.reset());
beforeEach(() => notifications.reset());
afterEach(() => global.setTimeZone());
