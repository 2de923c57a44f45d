import { View } from 'react-native';

import { cn } from '@/lib/cn';
import { Field } from './field';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

/** The whole row is the switch, since a system switch alone is too small a target. */
export function SwitchField({ label, value, onChange, hint, error }) {
	return (
		<Field hideLabel hint={hint} error={error}>
			<Tap
				role="switch"
				aria-label={label}
				aria-checked={Boolean(value)}
				onPress={() => onChange(!value)}
				className="min-h-14 flex-row items-center gap-3 rounded-lg bg-card px-4 py-2"
			>
				<Text className="flex-1">{label}</Text>
				<View
					className={cn('w-14 rounded-full p-0.5', value ? 'items-end bg-primary' : 'bg-outline')}
				>
					<View className="h-7 w-7 items-center justify-center rounded-full bg-on-primary">
						{Boolean(value) && <Icon name="check" tone="primary" size={18} />}
					</View>
				</View>
			</Tap>
		</Field>
	);
}
