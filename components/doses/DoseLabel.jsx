import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { longestWordLength } from '@/lib/text';

// A longer word takes the room that it needs, and the row's buttons go below if they must.
const LETTERS_BESIDE_BUTTONS = 9;

/** A medicine's name over its amount, so that a narrow row never parts a number from its unit. */
export function DoseLabel({ name, amount, detail, children }) {
	const basis = longestWordLength(name) <= LETTERS_BESIDE_BUTTONS && 'basis-[6rem]';
	return (
		<View className={cn('min-h-12 shrink grow justify-center', basis)}>
			<Text className="font-medium">{name}</Text>
			{Boolean(amount) && <Text>{amount}</Text>}
			{Boolean(detail) && (
				<Text variant="small" tone="muted">
					{detail}
				</Text>
			)}
			{children}
		</View>
	);
}
