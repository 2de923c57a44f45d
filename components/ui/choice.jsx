import { View } from 'react-native';

import { cn } from '@/lib/cn';
import { toggled } from '@/lib/lists';
import { Field } from './field';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

/** The classes of an option's box. */
export const chipColours = (selected) =>
	selected
		? 'rounded-lg border border-primary bg-primary'
		: 'rounded-lg border border-outline bg-card';

/** One option. As a radio or a checkbox it is filled when `selected`; otherwise it is a button. */
export function Chip({
	label,
	icon,
	selected,
	role = 'button',
	fills,
	className,
	children,
	...props
}) {
	const tone = selected ? 'on-primary' : 'foreground';
	return (
		<Tap
			role={role}
			aria-label={label}
			aria-checked={role === 'button' ? undefined : Boolean(selected)}
			className={cn(
				'max-w-full flex-row items-center justify-center gap-1.5 py-1',
				fills ? 'grow px-1.5' : 'px-3',
				chipColours(selected),
				className,
			)}
			{...props}
		>
			{icon && <Icon name={icon} tone={selected ? tone : 'tint'} size={18} />}
			{children ?? (
				<Text variant={fills ? 'label' : 'body'} tone={tone} className="shrink text-center">
					{label}
				</Text>
			)}
		</Tap>
	);
}

export const ChipWrap = ({ className, ...props }) => (
	<View className={cn('flex-row flex-wrap gap-2', className)} {...props} />
);

/**
 * One of `options`, each `{ value, label }`. With `optional`, a second tap clears it to null.
 * With `fills`, the options stretch across the row like a segmented control.
 */
export function ChoiceField({ options, value, onChange, optional, fills, children, ...field }) {
	return (
		<Field {...field}>
			<ChipWrap role="radiogroup" aria-label={field.label} className={fills && 'gap-1.5'}>
				{options.map(({ value: option, ...chip }) => (
					<Chip
						key={option}
						role="radio"
						selected={option === value}
						fills={fills}
						onPress={() => onChange(optional && option === value ? null : option)}
						{...chip}
					/>
				))}
			</ChipWrap>
			{children}
		</Field>
	);
}

/** Any of `options`; `value` is an array. Children follow the options in the same row. */
export function MultiChoiceField({ options, value, onChange, children, ...field }) {
	return (
		<Field {...field}>
			<ChipWrap role="group" aria-label={field.label}>
				{options.map(({ value: option, ...chip }) => (
					<Chip
						key={option}
						role="checkbox"
						selected={value.includes(option)}
						onPress={() => onChange(toggled(value, option))}
						{...chip}
					/>
				))}
				{children}
			</ChipWrap>
		</Field>
	);
}
