// Generates the native projects in a temporary copy, offline, and reads what a phone build would use.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { expo as config } from '@/app.json';
import { PALETTES } from '@/constants/palette';
import { LANGUAGES } from '@/constants/profile';

const INPUTS = ['app.json', 'package.json', 'assets', 'locales/native', 'plugins'];
const RES = 'android/app/src/main/res';
const IOS = 'ios/CareTracker';

let project;

const read = (path) => readFileSync(join(project, path), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const captured = (text, pattern) => [...text.matchAll(pattern)].map(([, value]) => value).sort();

function permissions({ blocked }) {
	const tags = captured(manifest(), /(<uses-permission .*?>)/g);
	const chosen = tags.filter((tag) => tag.includes('tools:node="remove"') === blocked);
	return captured(chosen.join(), /android\.permission\.(\w+)/g);
}

beforeAll(() => {
	project = mkdtempSync(join(tmpdir(), 'care-tracker-'));
	for (const input of INPUTS) cpSync(input, join(project, input), { recursive: true });
	symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
	execFileSync(process.execPath, [resolve('scripts/expo.js'), 'prebuild', '--no-install'], {
		cwd: project,
		env: { ...process.env, CI: '1', NODE_ENV: 'development' },
		stdio: 'pipe',
	});
});

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
	test('storage can grow to 256 MB', () => {
		expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
	});

	test('records go into no cloud backup and no transfer to another phone', () => {
		expect(manifest()).toContain('android:allowBackup="false"');
		expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
		const rules = read(`${RES}/xml/data_extraction_rules.xml`);
		for (const section of ['cloud-backup', 'device-transfer']) {
			const [content] = rules.match(new RegExp(`<${section}>.*</${section}>`, 's'));
			expect(captured(content, /<exclude domain="(\w+)" path="."/g)).toEqual(
				expect.arrayContaining(['database', 'external', 'file', 'root', 'sharedpref']),
			);
		}
		expect(rules).not.toContain('<include');
	});

	test('it asks only for reminders, haptics, the lock and the model download', () => {
		expect(permissions({ blocked: false })).toEqual([
			'INTERNET',
			'POST_NOTIFICATIONS',
			'RECEIVE_BOOT_COMPLETED',
			'SCHEDULE_EXACT_ALARM',
			'USE_BIOMETRIC',
			'USE_FINGERPRINT',
			'VIBRATE',
		]);
	});

	// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it at launch on Android 14.
	test('what libraries would add without need is removed', () => {
		expect(permissions({ blocked: true })).toEqual([
			'FOREGROUND_SERVICE',
			'READ_CALENDAR',
			'READ_EXTERNAL_STORAGE',
			'READ_MEDIA_IMAGES',
			'SYSTEM_ALERT_WINDOW',
			'WRITE_CALENDAR',
			'WRITE_EXTERNAL_STORAGE',
		]);
	});

	test('Gradle can find notifee’s core, and reminders have their icon', () => {
		const [, repository] = read('android/build.gradle').match(/url "\$rootDir\/(.*notifee.*)"/);
		expect(existsSync(join(project, 'android', repository, 'app/notifee/core'))).toBe(true);
		expect(read(`${RES}/drawable/ic_notification.xml`)).toContain('<vector');
	});

	test('the launcher icon can be themed, and the splash has the app’s light and dark grounds', () => {
		expect(read(`${RES}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
		const colour = (folder, name) =>
			read(`${RES}/${folder}/colors.xml`).match(new RegExp(`"${name}">(.*?)<`))[1];
		expect(colour('values', 'iconBackground')).toBe(PALETTES.light.primary);
		expect(colour('values', 'splashscreen_background')).toBe(PALETTES.light.background);
		expect(colour('values-night', 'splashscreen_background')).toBe(PALETTES.dark.background);
	});

	test('the system offers the app’s languages', () => {
		expect(captured(read(`${RES}/xml/locales_config.xml`), /android:name="(\w+)"/g)).toEqual(
			Object.keys(LANGUAGES).sort(),
		);
	});

	test('the model engine may use a phone’s graphics driver, but does not need one', () => {
		expect(manifest()).toContain('android:name="libOpenCL.so" android:required="false"');
	});
});

describe('iOS', () => {
	const USAGE_KEYS = [
		'NSCalendarsUsageDescription',
		'NSCalendarsWriteOnlyAccessUsageDescription',
		'NSFaceIDUsageDescription',
	];
	const plist = () => read(`${IOS}/Info.plist`);
	const usage = (language, key) =>
		read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`).match(`${key} = "(.+)";`)[1];

	test('it can ask only for Face ID and to add to the calendar', () => {
		// The development client's key is removed from release builds by a build phase.
		expect(captured(plist(), /<key>(\w+UsageDescription)</g)).toEqual([
			...USAGE_KEYS,
			'NSLocalNetworkUsageDescription',
		]);
	});

	test.each(USAGE_KEYS)('%s is in each language', (key) => {
		const texts = Object.keys(LANGUAGES).map((language) => usage(language, key));
		expect(new Set(texts).size).toBe(texts.length);
		expect(plist()).toMatch(new RegExp(`${key}</key>\\s*<string>${usage('en', key)}<`));
	});

	test('records stay out of iCloud and the Files app, and nothing runs in the background', () => {
		expect(plist()).not.toMatch(
			/RCTAsyncStorageExcludeFromBackup|UIFileSharingEnabled|UIBackgroundModes/,
		);
		expect(read(`${IOS}/CareTracker.entitlements`)).not.toMatch(/icloud|aps-environment/);
	});

	test('the model engine is compiled as C++20', () => {
		expect(read('ios/Podfile')).toContain('gnu++20');
	});
});

test('the name on the home screen discloses no diagnosis', () => {
	expect(JSON.stringify(config)).not.toMatch(/sclerosis|\bMS\b/i);
});
