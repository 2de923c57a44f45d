import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';

/** A line that opens to show its children. */
export function Fold({ title, detail, children }) {
	const [isOpen, setOpen] = useState(false);
	return (
		<View className="gap-3 border-t border-separator">
			<Tap
				aria-label={`${title}, ${detail}`}
				aria-expanded={isOpen}
				onPress={async () => setOpen(!isOpen)}
				className="flex-row items-center gap-2 pt-3"
			>
				<View className="flex-1">
					<Text>{title}</Text>
					<Text variant="small" tone="muted">
						{detail}
					</Text>
				</View>
				<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} />
			</Tap>
			{isOpen && children}
		</View>
	);
}
