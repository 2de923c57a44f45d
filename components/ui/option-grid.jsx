import { View } from 'react-native';

import { Chip } from './choice';
import { Text } from './text';

/** Equal radio buttons in `columns`. Each option is `{ value, text, label }`; `label` is spoken. */
export function OptionGrid({ label, options, columns, value, onChange, large }) {
	return (
		<View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
			{options.map((option) => (
				<View
					key={option.value}
					className="p-0.5"
					style={{ minWidth: `${Math.floor(1000 / columns) / 10}%` }}
				>
					<Chip
						role="radio"
						label={option.label ?? option.text}
						selected={option.value === value}
						className={large ? 'min-h-14 px-0.5' : 'px-0.5'}
						onPress={() => onChange(option.value)}
					>
						<Text
							variant={large ? 'strong' : 'body'}
							tone={option.value === value ? 'on-primary' : 'foreground'}
						>
							{option.text}
						</Text>
					</Chip>
				</View>
			))}
		</View>
	);
}
