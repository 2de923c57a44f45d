import { AppState } from 'react-native';

function onState(matches, listener) {
	const subscription = AppState.addEventListener('change', (state) => matches(state) && listener());
	return () => subscription.remove();
}

export const isInForeground = () => AppState.currentState === 'active';

/** Each returns the function that stops listening. */
export const onForeground = (listener) => onState((state) => state === 'active', listener);
export const onLeavingForeground = (listener) => onState((state) => state !== 'active', listener);
export const onBackground = (listener) => onState((state) => state === 'background', listener);
