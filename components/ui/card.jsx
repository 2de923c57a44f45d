import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Tap } from './tap';
import { Heading, Text } from './text';

export function Card({ className, ...props }) {
	return <View className={cn('gap-3 rounded-lg bg-card p-4', className)} {...props} />;
}

export const Separator = () => <View className="h-px bg-separator" />;

/** A card of rows, with a line between each two. */
export function RowGroup({ children, className }) {
	return (
		<View className={cn('overflow-hidden rounded-lg bg-card', className)}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Separator />}
					{row}
				</Fragment>
			))}
		</View>
	);
}

/** An overview card: a title, its content and an optional `link` of `{ label, href }` below. */
export function TitledCard({ title, icon, aside, link, children, className }) {
	return (
		<View className="rounded-lg bg-card">
			<View className="flex-row flex-wrap items-center gap-x-2 px-4 pt-4">
				<View className="shrink grow flex-row items-center gap-2">
					{icon && <Icon name={icon} size={20} />}
					<Heading variant="strong" className="shrink">
						{title}
					</Heading>
				</View>
				{aside}
			</View>
			<View className={cn('gap-3 px-4 pb-4 pt-3', className)}>{children}</View>
			{link && (
				<Tap
					href={link.href}
					aria-label={link.label}
					className="flex-row items-center gap-2 border-t border-separator px-4 py-2"
				>
					<Text tone="tint" className="flex-1">
						{link.label}
					</Text>
					<Icon name="chevron-right" size={20} />
				</Tap>
			)}
		</View>
	);
}

/** A heading on the page's background, over the cards that it names. */
export function SectionTitle({ className, ...props }) {
	return <Heading className={cn('pt-2', className)} {...props} />;
}
