import { Keyboard } from 'react-native';
import { create } from 'zustand';

export const useOverlays = create(() => ({ openSheets: 0, question: null }));

/** Counts a sheet as open until the returned function is called. */
export function registerSheet() {
	const count = (step) =>
		useOverlays.setState(({ openSheets }) => ({ openSheets: openSheets + step }));
	count(1);
	return () => count(-1);
}

/** Asks `{ title, message, confirmLabel, cancelLabel, destructive }`; resolves true if confirmed. */
export function confirm(question) {
	useOverlays.getState().question?.answer(false);
	// The keyboard would cover its buttons, and take the first tap.
	Keyboard.dismiss();
	return new Promise((resolve) => {
		function answer(isConfirmed) {
			useOverlays.setState({ question: null });
			resolve(isConfirmed);
		}
		useOverlays.setState({ question: { ...question, answer } });
	});
}
