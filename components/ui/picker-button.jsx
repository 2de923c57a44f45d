import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';

/** A field that shows its value and opens its picker below itself. */
export function PickerButton({ label, text, isEmpty, icon, isOpen, error, onPress }) {
	const { t } = useWording();
	return (
		<Tap
			aria-label={t('common.labelled', { label, value: text })}
			aria-expanded={isOpen}
			onPress={onPress}
			className={cn(
				'flex-1 flex-row items-center gap-2 rounded-lg border bg-card px-3 py-2',
				error ? 'border-destructive' : 'border-outline',
			)}
		>
			<Icon name={icon} size={20} />
			<Text tone={isEmpty ? 'muted' : 'foreground'} className="flex-1">
				{text}
			</Text>
			<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" size={20} />
		</Tap>
	);
}
