// Draws everything in assets/: node scripts/drawIcons.js
// The mark is a sun over still water. It says nothing about health to someone who sees the phone.
const { writeFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');

const { PALETTES } = require('../constants/palette');
const { launchOptions } = require('../e2e/support/chromium');

const { light, dark } = PALETTES;
const WHITE = light['on-primary'];

const ripple = (y, width) =>
	`M${50 - width / 2},${y}h${width}a4,4 0 0 1 0,8h-${width}a4,4 0 0 1 0,-8z`;

// In a box of 100 by 100.
const SUN = 'M20,47a30,30 0 0 1 60,0a3,3 0 0 1 -3,3h-54a3,3 0 0 1 -3,-3z';
const MARK = [SUN, ripple(56, 76), ripple(70, 48), ripple(84, 20)].join('');
const MARK_CENTRE = { x: 50, y: 54.5 };

/** `scale` is the share of the picture that the mark's box takes. */
const PICTURES = {
	icon: { pixels: 1024, scale: 0.74, color: WHITE, ground: light.primary },
	// Launchers may crop all but a circle of 61% of this one. It is the themed icon too.
	'adaptive-icon': { pixels: 1024, scale: 0.52, color: WHITE },
	'splash-light': { pixels: 512, scale: 0.8, color: light.primary },
	'splash-dark': { pixels: 512, scale: 0.8, color: dark.tint },
	favicon: { pixels: 96, scale: 0.86, color: WHITE, ground: light.primary, radius: 22 },
};

const svg = ({ pixels, scale, color, ground = 'none', radius = 0 }) => `
	<svg width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
		<rect width="100" height="100" rx="${radius}" fill="${ground}" />
		<path d="${MARK}" fill="${color}"
			transform="translate(50 50) scale(${scale}) translate(-${MARK_CENTRE.x} -${MARK_CENTRE.y})" />
	</svg>`;

// Android keeps only the shape of a status bar icon.
const NOTIFICATION_ICON = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
	android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
	<group android:translateY="${50 - MARK_CENTRE.y}">
		<path android:fillColor="${WHITE}" android:pathData="${MARK}" />
	</group>
</vector>
`;

async function drawIcons() {
	const browser = await chromium.launch(launchOptions);
	const page = await browser.newPage();
	for (const [name, picture] of Object.entries(PICTURES)) {
		await page.setContent(svg(picture));
		await page.locator('svg').screenshot({ path: `assets/${name}.png`, omitBackground: true });
	}
	await browser.close();
	writeFileSync('assets/ic_notification.xml', NOTIFICATION_ICON);
}

drawIcons();
