import { getCalendars, getLocales } from 'expo-localization';

import { LANGUAGES } from '@/constants/profile';

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = () =>
	getLocales().find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ?? 'en';

/** How to write a language here: the device's region and clock count if it speaks that language. */
export function conventionsFor(language) {
	const [{ languageCode, regionCode }] = getLocales();
	if (languageCode !== language) {
		return {
			locale: language === 'en' ? 'en-GB' : language,
			uses24HourClock: true,
			firstWeekday: 1,
		};
	}
	const locale = regionCode ? `${language}-${regionCode}` : language;
	const [{ uses24hourClock, firstWeekday }] = getCalendars();
	return {
		locale,
		uses24HourClock:
			uses24hourClock ??
			!new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
		// expo-localization counts Sunday as 1.
		firstWeekday: (firstWeekday ?? 2) - 1,
	};
}
