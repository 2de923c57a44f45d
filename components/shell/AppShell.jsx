import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, useColorScheme, View } from 'react-native';

import { useIconsReady } from '@/components/ui/icon';
import { Layer } from '@/components/ui/layer';
import { PALETTES } from '@/constants/palette';
import { SchemeContext } from '@/hooks/useColors';
import { useProfile } from '@/hooks/useProfile';
import { dressWindow } from '@/services/windowChrome';
import { useLanguage } from '@/store/language';
import { useOverlays } from '@/store/overlays';
import { startApp } from '@/store/startup';
import { WordingProvider } from './WordingProvider';

/** Starts the app and gives its children the theme. They show once its strings and icons are there. */
export function AppShell({ children }) {
	const { theme } = useProfile();
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const scheme = theme === 'system' ? systemScheme : theme;
	const language = useLanguage((state) => state.language);
	const isCovered = useOverlays(({ openSheets }) => openSheets > 0);
	const hasIcons = useIconsReady();

	useEffect(() => startApp(), []);
	useEffect(() => {
		dressWindow({ theme, language, background: PALETTES[scheme].background });
	}, [theme, scheme, language]);

	return (
		<SchemeContext value={scheme}>
			<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
			{/* A phone hides what is behind a sheet from the screen reader by itself. */}
			<View className="flex-1" aria-hidden={Platform.OS === 'web' && isCovered}>
				<WordingProvider>
					<Layer isTopmost={!isCovered}>{hasIcons && language && children}</Layer>
				</WordingProvider>
			</View>
		</SchemeContext>
	);
}
