import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (keyboard, share sheet, window) follow the chosen theme. */
export function dressWindow({ theme, background }) {
	Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
	setBackgroundColorAsync(background);
}
