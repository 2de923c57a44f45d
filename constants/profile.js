/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGES = { en: 'English', it: 'Italiano', fr: 'Français' };

export const THEMES = ['system', 'light', 'dark'];
export const VOLUME_UNITS = ['ml', 'oz'];
export const HIGHEST_GOAL_ML = 20_000;

export const PROFILE_DEFAULTS = {
	theme: 'system',
	unitVolume: 'ml',
	hydrationGoalMl: 2000,
	appLock: false,
};

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({
	value,
	label,
}));
