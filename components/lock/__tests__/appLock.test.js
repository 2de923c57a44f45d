import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Modal, Platform } from 'react-native';

import { ROOT_KEY } from '@/services/storage/layout';
import { showMessage } from '@/store/messages';
import { getProfile } from '@/store/profile';
import {
	killApp,
	launchApp,
	press,
	relaunchApp,
	returnAt,
	setAppState,
	type,
	wait,
} from '@/testing/app';
import { disk } from '@/testing/asyncStorage';
import { deviceLock } from '@/testing/deviceLock';
import { files } from '@/testing/files';

// Only Android leaves the app for a system dialog. On iOS, the background means that the user left.
const BEHIND_A_DIALOG = Platform.OS === 'android' ? 'background' : 'inactive';

const launchLocked = (options) => launchApp({ profile: { appLock: true }, ...options });
const refuse = () => (deviceLock.answer = () => false);
const allow = () => (deviceLock.answer = () => true);
const heading = (name) => screen.queryByRole('heading', { name });

function expectOnlyTheLock() {
	expect(screen.queryAllByRole('heading')).toEqual([]);
	expect(screen.queryAllByRole('link')).toEqual([]);
	expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
		'Unlock',
	]);
}

test('the lock turns on only after the owner has passed the check, and off again', async () => {
	await launchApp({ url: '/settings' });
	deviceLock.hasScreenLock = false;
	await press('App lock', 'switch');
	expect(screen.getByRole('alert')).toHaveTextContent(/Set a screen lock/);
	deviceLock.hasScreenLock = true;
	refuse();
	await press('App lock', 'switch');
	expect(getProfile().appLock).toBe(false);

	allow();
	await press('App lock', 'switch');
	expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
	expect(deviceLock.isHiddenFromSwitcher).toBe(true);
	expect(deviceLock.prompts).toHaveLength(2);
	expect(deviceLock.prompts[1].disableDeviceFallback).toBeFalsy();

	await press('App lock', 'switch');
	await returnAt('2027-02-10T12:00');
	expect(heading('Settings')).toBeOnTheScreen();
	expect(deviceLock.isHiddenFromSwitcher).toBe(false);
});

test('at launch nothing shows or speaks, even through a link, until the owner passes', async () => {
	refuse();
	await launchLocked({ url: '/settings' });
	expectOnlyTheLock();
	expect(deviceLock.prompts).toHaveLength(1);

	AccessibilityInfo.announceForAccessibility.mockClear();
	act(() => router.navigate('/more'));
	act(() => showMessage('Taken: Baclofen'));
	await wait();
	expectOnlyTheLock();
	expect(screen.queryByText('Taken: Baclofen')).toBeNull();
	expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

	allow();
	await press('Unlock');
	expect(heading('More')).toBeOnTheScreen();
});

test('an open sheet is hidden on return, and keeps what was typed', async () => {
	await launchLocked({ url: '/settings' });
	await press(/^Name/);
	await type('Your name (optional)', 'Sam');

	refuse();
	await returnAt('2027-02-10T09:01');
	// On a phone a sheet is a window of its own, which what hides the app's window does not reach.
	const sheet = screen.UNSAFE_getByType(Modal);
	const isHiddenInSheet = (node) =>
		node !== sheet && (node.props['aria-hidden'] || isHiddenInSheet(node.parent));
	const buttons = within(sheet).getAllByRole('button', { includeHiddenElements: true });
	const [unlock, ...others] = buttons.filter((button) => !isHiddenInSheet(button));
	expect(others).toEqual([]);
	expect(isHiddenInSheet(screen.getByDisplayValue('Sam', { includeHiddenElements: true }))).toBe(
		true,
	);
	expect(heading('Settings')).toBeNull();
	fireEvent(sheet, 'requestClose');

	allow();
	fireEvent.press(unlock);
	await wait();
	expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
	expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('the app switcher shows nothing, and a glance at it needs no new check', async () => {
	await launchLocked();
	await setAppState('inactive');
	expect(heading('Today')).toBeNull();
	await setAppState('active');
	expect(heading('Today')).toBeOnTheScreen();
	expect(deviceLock.prompts).toHaveLength(1);
});

test.each([
	['passed', true],
	['cancelled', false],
])('a passcode screen that covers the app and is %s does not ask again', async (_, isPassed) => {
	let answer;
	deviceLock.answer = () => new Promise((resolve) => (answer = resolve));
	await launchLocked();
	await setAppState(BEHIND_A_DIALOG);
	await act(async () => answer(isPassed));
	await setAppState('active');
	expect(deviceLock.prompts).toHaveLength(1);
	expect(Boolean(heading('Today'))).toBe(isPassed);
});

test('picking a file does not lock the app, unless the phone is left there', async () => {
	await launchLocked({ url: '/settings' });
	refuse();
	let closePicker;
	files.whilePicking = () => new Promise((resolve) => (closePicker = resolve));
	await press('Import backup');
	await setAppState(BEHIND_A_DIALOG);
	await setAppState('active');
	expect(heading('Settings')).toBeOnTheScreen();

	await returnAt(Platform.OS === 'android' ? '2027-02-10T09:30' : '2027-02-10T09:01');
	expectOnlyTheLock();
	await act(async () => closePicker());
});

test('when the phone’s own lock has been removed, the app opens with a notice', async () => {
	deviceLock.hasScreenLock = false;
	await launchLocked();
	expect(heading('Today')).toBeOnTheScreen();
	expect(screen.getByRole('alert')).toHaveTextContent(/no longer has a screen lock/);
});

test.each([
	['the root', (key) => key === ROOT_KEY],
	['the profile', (key) => key.includes('/profile/')],
])('damage to %s does not lift the lock, and does not shut the owner out', async (_, isDamaged) => {
	await launchLocked();
	await killApp();
	disk.onRead = (key, value) => (isDamaged(key) ? '{' : value);
	refuse();
	await relaunchApp();
	expectOnlyTheLock();

	deviceLock.hasScreenLock = false;
	await press('Unlock');
	expect(heading(/couldn’t be/)).toBeOnTheScreen();
});
