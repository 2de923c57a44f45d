export function dressWindow({ theme, background, language }) {
	const page = document.documentElement;
	page.style.colorScheme = theme === 'system' ? '' : theme;
	page.style.background = background;
	if (language) page.lang = language;
}
