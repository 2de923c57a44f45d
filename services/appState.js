import { AppState } from 'react-native';

function onState(matches, listener) {
	const subscription = AppState.addEventListener('change', (state) => matches(state) && listener());
	return () => subscription.remove();
}

/** Both return the function that stops listening. */
export const onForeground = (listener) => onState((state) => state === 'active', listener);
export const onLeavingForeground = (listener) => onState((state) => state !== 'active', listener);
