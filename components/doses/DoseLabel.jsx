import { Text } from '@/components/ui/text';

/** A medicine's name over its amount, so that a narrow row never parts a number from its unit. */
export function DoseLabel({ name, amount, detail }) {
	return (
		<>
			<Text className="font-medium">{name}</Text>
			{Boolean(amount) && <Text>{amount}</Text>}
			{Boolean(detail) && (
				<Text variant="small" tone="muted">
					{detail}
				</Text>
			)}
		</>
	);
}
