import { cva } from 'class-variance-authority';

import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

const buttonClasses = cva(
	'max-w-full flex-row items-center justify-center gap-2 rounded-lg px-4 py-2',
	{
		variants: {
			variant: {
				primary: 'bg-primary',
				secondary: 'bg-wash',
				outline: 'border border-outline bg-card',
				plain: 'px-2',
				danger: 'bg-card',
				destructive: 'bg-destructive',
			},
			// Daily actions are taller.
			large: { true: 'min-h-14' },
		},
	},
);

const TONES = { primary: 'on-primary', danger: 'destructive', destructive: 'on-destructive' };

/** `subject` is spoken after the label, where each row has a button like it. */
export function Button({ label, subject, icon, variant = 'primary', large, className, ...props }) {
	const { t } = useWording();
	const spoken = subject ? t('common.labelled', { label, value: subject }) : label;
	const tone = TONES[variant] ?? 'tint';
	return (
		<Tap
			aria-label={spoken}
			className={cn(buttonClasses({ variant, large }), className)}
			{...props}
		>
			{icon && <Icon name={icon} tone={tone} size={20} />}
			<Text variant="strong" tone={tone} className="shrink text-center">
				{label}
			</Text>
		</Tap>
	);
}

export function IconButton({ label, icon, tone, className, disabled, ...props }) {
	return (
		<Tap
			aria-label={label}
			disabled={disabled}
			className={cn('items-center justify-center rounded-full', className)}
			{...props}
		>
			<Icon name={icon} tone={disabled ? 'separator' : tone} size={24} />
		</Tap>
	);
}

/** The round button. It floats over a screen's bottom corner, unless `className` places it. */
export function AddButton({ icon = 'plus', className = 'absolute bottom-4 right-4', ...props }) {
	return (
		<IconButton
			icon={icon}
			tone="on-primary"
			className={cn('h-14 w-14 bg-primary', className)}
			{...props}
		/>
	);
}
