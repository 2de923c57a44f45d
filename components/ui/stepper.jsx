import { View } from 'react-native';

import { IconButton } from './button';

/** Previous and next buttons around its children. `onStep` gets -1 or 1. */
export function Stepper({
	previousLabel,
	nextLabel,
	hasPrevious = true,
	hasNext = true,
	onStep,
	children,
}) {
	return (
		<View className="flex-row items-center">
			<IconButton
				icon="chevron-left"
				label={previousLabel}
				disabled={!hasPrevious}
				onPress={() => onStep(-1)}
			/>
			<View className="flex-1 items-center">{children}</View>
			<IconButton
				icon="chevron-right"
				label={nextLabel}
				disabled={!hasNext}
				onPress={() => onStep(1)}
			/>
		</View>
	);
}
