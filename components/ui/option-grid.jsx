import { memo } from 'react';
import { View } from 'react-native';

import { useSteady } from '@/hooks/useSteady';
import { cn } from '@/lib/cn';
import { chipColours } from './choice';
import { Tap } from './tap';
import { Text } from './text';

const Option = memo(function Option({ value, text, label, selected, columns, large, onChange }) {
	return (
		// The gap belongs to the target, so that six fit across a card on a small phone.
		<Tap
			role="radio"
			aria-label={label ?? text}
			aria-checked={selected}
			className="p-0.5"
			style={{ minWidth: `${Math.floor(1000 / columns) / 10}%` }}
			onPress={() => onChange(value)}
		>
			<View
				className={cn(
					'grow items-center justify-center px-0.5',
					large ? 'min-h-14' : 'min-h-12',
					chipColours(selected),
				)}
			>
				<Text variant={large ? 'strong' : 'body'} tone={selected ? 'on-primary' : 'foreground'}>
					{text}
				</Text>
			</View>
		</Tap>
	);
});

/** Equal radio buttons in `columns`. Each option is `{ value, text, label }`; `label` is spoken. */
export function OptionGrid({ label, options, value, onChange, ...look }) {
	const choose = useSteady(onChange);
	return (
		<View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
			{options.map((option) => (
				<Option
					key={option.value}
					{...option}
					{...look}
					selected={option.value === value}
					onChange={choose}
				/>
			))}
		</View>
	);
}
