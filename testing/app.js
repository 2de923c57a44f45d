// Drives the whole app, from its routes down to the storage double.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import i18next from 'i18next';
import { AppState } from 'react-native';

import { closeData } from '@/store/data';
import { useLanguage } from '@/store/language';
import { dismissMessage } from '@/store/messages';
import { useOverlays } from '@/store/overlays';
import { seedRecords } from './records';

const appStateListeners = new Set();
let isRunning = false;

beforeEach(() => {
	i18next.options.saveMissing = true;
	i18next.options.missingKeyHandler = (_, __, key) => {
		throw new Error(`No string for ${key}`);
	};
	AppState.currentState = 'active';
	AppState.addEventListener.mockImplementation((type, listener) => {
		if (type === 'change') appStateListeners.add(listener);
		return { remove: () => appStateListeners.delete(listener) };
	});
});

afterEach(() => killApp());

/** Lets time pass: timers fire and promises settle. */
export const wait = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Lazy code, storage reads and renders take turns, so one round is not enough. */
async function settle() {
	for (let round = 0; round < 4; round++) await wait(10);
}

export async function killApp() {
	if (isRunning) {
		try {
			screen.unmount();
		} catch {
			// The testing library has already cleaned up.
		}
	}
	isRunning = false;
	await closeData();
	dismissMessage();
	useOverlays.setState({ question: null });
	useLanguage.setState({ language: null });
}

/** Starts the app on what is stored. `now` is local time, such as '2027-02-10T09:00'. */
export async function relaunchApp({ url = '/', now } = {}) {
	await killApp();
	if (now) jest.useFakeTimers({ now: new Date(now) });
	const app = renderRouter('./app', { initialUrl: url });
	isRunning = true;
	await settle();
	return app;
}

/** Starts the app past onboarding, with `records` (collection → list) stored. `profile: null` is a fresh install. */
export async function launchApp({
	url,
	now = '2027-02-10T09:00',
	profile = {},
	records = {},
} = {}) {
	await killApp();
	jest.useFakeTimers({ now: new Date(now) });
	if (profile) await seedRecords(records, profile);
	return relaunchApp({ url });
}

/** Presses a control, then waits until another press would not be a double tap. */
export async function pressControl(control) {
	fireEvent.press(control);
	await settle();
	await wait(600);
}

export const press = async (name, role = 'button') =>
	pressControl(await screen.findByRole(role, { name }));

export async function type(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await wait();
}

export async function setAppState(state) {
	AppState.currentState = state;
	act(() => [...appStateListeners].forEach((listener) => listener(state)));
	await settle();
}

/** Leaves the app and comes back at a later local time. */
export async function returnAt(now) {
	await setAppState('background');
	jest.setSystemTime(new Date(now));
	await setAppState('active');
}

export const shown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** The button with this name, or null. */
export const button = (name) => screen.queryByRole('button', { name });
