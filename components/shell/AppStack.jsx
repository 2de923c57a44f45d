import { DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useColors } from '@/hooks/useColors';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { keepDosesCurrent } from '@/store/doses';
import { dismissMessage, useMessage } from '@/store/messages';
import { keepRemindersArmed } from '@/store/reminders';

// A message shown just before leaving a screen, such as "deleted", is meant for the next one.
const CARRIED_FOR_MS = 1500;

function MessageExpiry() {
	const pathname = usePathname();
	useEffect(() => {
		if (Date.now() - useMessage.getState().message?.shownAt > CARRIED_FOR_MS) dismissMessage();
	}, [pathname]);
	return null;
}

/** The routes, and the upkeep that runs for as long as they are shown. */
export function AppStack() {
	const { background } = useColors();
	const animation = useReduceMotion() ? 'none' : 'default';
	useEffect(() => keepDosesCurrent(), []);
	useEffect(() => keepRemindersArmed(), []);

	return (
		<ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
			<Stack screenOptions={{ headerShown: false, animation }} />
			<MessageExpiry />
		</ThemeProvider>
	);
}
