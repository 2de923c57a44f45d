import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { exampleBackup } from '@/scripts/exampleRecords';
import { readRecords } from '@/store/data';
import { launchApp, press, wait } from '@/testing/app';
import { entitlements } from '@/testing/premiumRecords';

const records = { ...exampleBackup({ days: 25, today: '2027-02-10' }), entitlements };

/** A route, then the buttons that open its sheet. */
const PLACES = [
	['/'],
	['/', 'Quick add'],
	['/journal'],
	['/journal', 'New entry'],
	['/journal', 'Filters'],
	['/journal/calendar'],
	['/journal/trends'],
	['/journal/tags'],
	['/day/2027-02-09'],
	['/medicines'],
	['/medicines', 'Add a medicine'],
	[`/medicines/${records.medicines[0].id}`],
	['/symptoms'],
	['/symptoms', 'Log a symptom'],
	[`/symptoms/${records.symptomTypes[0].id}`],
	['/care'],
	['/care', 'Add appointment'],
	['/labs', 'Add lab result'],
	['/episodes', 'Add episode'],
	['/habits', 'Add habit'],
	['/steadiness'],
	['/more'],
	['/patterns'],
	['/summary'],
	['/paywall'],
	['/settings'],
];

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

test('every control has a role and a label', async () => {
	await launchApp({ records });
	const faults = [];
	for (const [url, ...buttons] of PLACES) {
		act(() => router.navigate(url));
		for (let round = 0; round < 4; round++) await wait();
		for (const name of buttons) await press(name);

		const controls = screen.root.findAll(
			({ type, props }) =>
				typeof type === 'string' && (type === 'TextInput' || (props.accessible && props.onClick)),
		);
		expect(controls.length).toBeGreaterThan(0);
		for (const control of controls) {
			const { role, accessibilityLabel } = control.props;
			const label = control.props['aria-label'] ?? accessibilityLabel ?? textOf(control);
			if (!/\w/.test(label) || (!role && control.type !== 'TextInput'))
				faults.push(`${url}: ${role} "${label}"`);
		}
		if (buttons.length) await press(buttons[0] === 'Quick add' ? 'Quick add' : 'Close');
	}
	expect(faults).toEqual([]);
});

test.each([
	['a moment later', () => wait(600)],
	['after the clock was set back', () => jest.setSystemTime(Date.now() - 3_600_000)],
])('a delete is confirmed by a tap %s, and not by half of a double tap', async (_, pause) => {
	async function tapAt(name, pageX, pageY) {
		fireEvent.press(await screen.findByRole('button', { name }), { nativeEvent: { pageX, pageY } });
		await wait();
	}
	await launchApp({ url: '/care', records: { doctors: records.doctors } });
	await press('Doctors', 'radio');
	await press(/^Neurology clinic/);

	await tapAt('Delete doctor', 200, 400);
	await tapAt('Delete', 204, 397);
	expect(await readRecords('doctors')).toHaveLength(1);

	await pause();
	await tapAt('Delete', 204, 397);
	expect(await readRecords('doctors')).toHaveLength(0);
});
