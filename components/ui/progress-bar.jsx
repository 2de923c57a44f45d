import { View } from 'react-native';

/** `share` runs from 0 to 1. `valueText` is what the screen reader says in place of a percentage. */
export function ProgressBar({ share, label, valueText }) {
	const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			aria-valuetext={valueText}
			className="h-2.5 overflow-hidden rounded-full bg-separator"
		>
			<View className="h-full rounded-full bg-tint" style={{ width: `${percent}%` }} />
		</View>
	);
}
