import { KeyboardAvoidingView, Platform } from 'react-native';

/** For a scroll view: iOS insets it by the keyboard, and one tap works with the keyboard open. */
export const SCROLL_AROUND_KEYBOARD = {
	automaticallyAdjustKeyboardInsets: true,
	keyboardShouldPersistTaps: 'handled',
};

/** Android draws edge to edge and no longer shrinks the window for the keyboard, so this does. */
export function KeyboardRoom({ children }) {
	return (
		<KeyboardAvoidingView
			behavior={Platform.OS === 'android' ? 'height' : undefined}
			style={{ flex: 1 }}
		>
			{children}
		</KeyboardAvoidingView>
	);
}
