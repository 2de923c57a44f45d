// Runs the Expo CLI with this project's defaults. A variable that is already set wins.
const { spawnSync } = require('node:child_process');

const args = process.argv.slice(2);
const defaults = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
if (args[0] === 'export') {
	defaults.EXPO_UNSTABLE_TREE_SHAKING = '1';
	defaults.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH = '1';
}
if (!process.stdout.isTTY) defaults.EXPO_UNSTABLE_HEADLESS = '1';

const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
	stdio: 'inherit',
	env: { ...defaults, ...process.env },
});
process.exit(status ?? 1);
