import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal, Platform } from 'react-native';

import { launchApp, press, type, wait } from '@/testing/app';
import { disk } from '@/testing/asyncStorage';

const isOffered = (name) => screen.queryByRole('button', { name }) !== null;

async function openDoctor() {
	const doctors = [{ id: 'clinic', name: 'Neurology clinic', specialty: 'Neurology' }];
	await launchApp({ url: '/care', records: { doctors } });
	await press('Doctors', 'radio');
	await press(/^Neurology clinic/);
}

async function goBackInSheet() {
	act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
	await wait(700);
}

test('a question hides its form from the screen reader, and Back closes one at a time', async () => {
	await openDoctor();
	await press('Delete doctor');
	expect([isOffered('Delete'), isOffered('Save')]).toEqual([true, false]);
	await goBackInSheet();
	expect([isOffered('Delete'), isOffered('Save')]).toEqual([false, true]);
	await goBackInSheet();
	expect(isOffered('Save')).toBe(false);
});

test.each([
	['a question', 'Close'],
	['a failed save', 'Save'],
])('the keyboard makes way for %s', async (_, button) => {
	await openDoctor();
	await type('Name', 'Eye clinic');
	const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
	disk.beforeWrite = () => {
		throw new Error('The disk is full');
	};
	await press(button);
	expect(dismiss).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
	test('Back closes the quick-add menu', async () => {
		await launchApp();
		await press('Quick add');
		act(() => DeviceEventEmitter.emit('hardwareBackPress'));
		expect(screen.getByRole('button', { name: 'Quick add' })).toBeCollapsed();
	});
}
