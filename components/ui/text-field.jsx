import { TextInput } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { cn } from '@/lib/cn';
import { Field } from './field';

export function TextField({
	label,
	hideLabel,
	hint,
	error,
	value,
	onChange,
	multiline,
	className,
	...props
}) {
	const colors = useColors();
	return (
		<Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
			<TextInput
				aria-label={label}
				aria-invalid={Boolean(error)}
				value={value ?? ''}
				onChangeText={onChange}
				multiline={multiline}
				textAlignVertical={multiline ? 'top' : 'center'}
				placeholderTextColor={colors.muted}
				// Keeps health details out of the system's autofill.
				autoComplete="off"
				className={cn(
					'min-h-12 rounded-lg border bg-card px-3 py-2.5 text-base text-foreground',
					error ? 'border-destructive' : 'border-outline',
					multiline && 'min-h-28',
					className,
				)}
				{...props}
			/>
		</Field>
	);
}

/** Holds the text as typed; the form's schema reads it with `typedNumber`. */
export const NumberField = (props) => <TextField inputMode="decimal" {...props} />;
