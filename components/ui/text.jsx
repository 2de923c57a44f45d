import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

import { cn } from '@/lib/cn';

const textClasses = cva('', {
	variants: {
		variant: {
			title: 'text-xl font-bold web:text-[min(1.75rem,42px)] web:leading-tight',
			heading: 'text-lg font-semibold',
			strong: 'text-base font-semibold',
			body: 'text-base',
			label: 'text-sm font-medium',
			small: 'text-sm',
			caption: 'text-xs',
		},
		tone: {
			foreground: 'text-foreground',
			muted: 'text-muted',
			tint: 'text-tint',
			success: 'text-success',
			warning: 'text-warning',
			destructive: 'text-destructive',
			'on-primary': 'text-on-primary',
			'on-destructive': 'text-on-destructive',
		},
	},
	defaultVariants: { variant: 'body', tone: 'foreground' },
});

export function Text({ variant, tone, className, ...props }) {
	// A title is large already; doubled, one word would not fit across a small phone.
	const growth = variant === 'title' ? 1.5 : undefined;
	return (
		<NativeText
			maxFontSizeMultiplier={growth}
			className={cn(textClasses({ variant, tone }), className)}
			{...props}
		/>
	);
}

export function Heading({ level = 2, variant = 'heading', ...props }) {
	return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}
