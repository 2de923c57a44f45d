import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Platform, Text } from 'react-native';

import { useColors } from '@/hooks/useColors';

/** Loads the icon font. A browser redraws text when its font arrives, so only a phone must wait. */
export function useIconsReady() {
	const [isLoaded, error] = useFonts(Feather.font);
	return Platform.OS === 'web' || isLoaded || Boolean(error);
}

/**
 * A Feather icon. It is decoration: the control or text beside it carries the meaning.
 * The library's own component draws twice and is three deep, which a screen of icons feels.
 */
export function Icon({ name, tone = 'tint', size = 22 }) {
	const color = useColors()[tone];
	return (
		<Text
			aria-hidden
			selectable={false}
			allowFontScaling={false}
			style={{
				fontFamily: Feather.getFontFamily(),
				fontSize: size,
				lineHeight: size,
				width: size,
				height: size,
				flexShrink: 0,
				color,
			}}
		>
			{String.fromCodePoint(Feather.glyphMap[name])}
		</Text>
	);
}
