import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

import { readRecords } from '@/store/data';
import { launchApp, press, pressControl, wait } from '@/testing/app';
import { files } from '@/testing/files';
import { nameOf, PICKED_FILE, PLACES, records, STATES, STEP_ROLES } from '@/testing/places';

const STEP_ROLE = new RegExp(`^(${STEP_ROLES.join('|')})$`);

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

test.each(Object.keys(PLACES))('%s: every control has a role and a label', async (place) => {
	const [url, ...steps] = PLACES[place];
	const state = { records, ...STATES[place] };
	await launchApp({ url, profile: state.records && {}, ...state });
	files.toPick = readFileSync(PICKED_FILE, 'utf8');
	await wait(600);
	for (const step of steps) {
		const [found] = await screen.findAllByRole(STEP_ROLE, { name: nameOf(step, 'en') });
		if (!step.shows) await pressControl(found);
	}

	const controls = screen.root.findAll(
		({ type, props }) =>
			typeof type === 'string' && (type === 'TextInput' || (props.accessible && props.onClick)),
	);
	const described = controls.map((control) => ({
		role: control.type === 'TextInput' ? 'textbox' : control.props.role,
		label: control.props['aria-label'] ?? control.props.accessibilityLabel ?? textOf(control),
	}));
	expect(described.length).toBeGreaterThan(0);
	expect(described.filter(({ role, label }) => !role || !/\w/.test(label))).toEqual([]);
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
