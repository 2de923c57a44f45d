const CLEAR_AFTER_MS = 3000;

const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

let timer;

export function announce(text) {
	region.textContent = text;
	clearTimeout(timer);
	timer = setTimeout(() => region.replaceChildren(), CLEAR_AFTER_MS);
}

/** The browser reads live regions itself. */
export function announceLiveText() {}

/** A browser has no app lock. */
export function muteAnnouncements() {}
