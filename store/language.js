import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import { createFormat } from '@/lib/format';
import { withManyForms } from '@/lib/plurals';
import '@/services/pluralRules';
import { conventionsFor } from '@/services/region';

const STRINGS = {
	en: () => import('@/locales/en'),
	it: () => import('@/locales/it'),
	fr: () => import('@/locales/fr'),
};

i18next.use(initReactI18next).init({
	resources: {},
	fallbackLng: false,
	initAsync: false,
	// A user's text goes into strings as it is: never escaped, and never read as a placeholder.
	interpolation: { escapeValue: false, skipOnVariables: true },
	react: { useSuspense: false },
});

/** Both are null until the first language has loaded. */
export const useLanguage = create(() => ({ language: null, format: null }));

let requested;

export async function applyLanguage(language) {
	requested = language;
	const { default: strings } = await STRINGS[language]();
	if (requested !== language || useLanguage.getState().language === language) return;
	i18next.addResourceBundle(language, 'translation', withManyForms(strings));
	await i18next.changeLanguage(language);
	useLanguage.setState({ language, format: createFormat(conventionsFor(language)) });
}

/** `{ t, format }` for text that is made outside a screen. */
export const getWording = () => ({ t: i18next.t, format: useLanguage.getState().format });
