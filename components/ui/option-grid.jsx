import { View } from 'react-native';

import { cn } from '@/lib/cn';
import { chipColours } from './choice';
import { Tap } from './tap';
import { Text } from './text';

/** Equal radio buttons in `columns`. Each option is `{ value, text, label }`; `label` is spoken. */
export function OptionGrid({ label, options, columns, value, onChange, large }) {
	const cell = { minWidth: `${Math.floor(1000 / columns) / 10}%` };
	return (
		<View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
			{options.map((option) => {
				const selected = option.value === value;
				return (
					// The gap belongs to the target, so that six fit across a card on a small phone.
					<Tap
						key={option.value}
						role="radio"
						aria-label={option.label ?? option.text}
						aria-checked={selected}
						className="p-0.5"
						style={cell}
						onPress={() => onChange(option.value)}
					>
						<View
							className={cn(
								'grow items-center justify-center px-0.5',
								large ? 'min-h-14' : 'min-h-12',
								chipColours(selected),
							)}
						>
							<Text
								variant={large ? 'strong' : 'body'}
								tone={selected ? 'on-primary' : 'foreground'}
							>
								{option.text}
							</Text>
						</View>
					</Tap>
				);
			})}
		</View>
	);
}
