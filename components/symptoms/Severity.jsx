import { Text } from '@/components/ui/text';

/** A severity with its scale: "6/10". */
export function Severity({ value }) {
	return (
		<Text variant="strong">
			{value}
			<Text variant="small" tone="muted" className="font-normal">
				/10
			</Text>
		</Text>
	);
}
