import { Text } from '@/components/ui/text';

/** The start of a user's longer text, in a card. The record's sheet shows all of it. */
export const Note = ({ text }) =>
	Boolean(text) && (
		<Text variant="small" numberOfLines={4} className="pt-1">
			{text}
		</Text>
	);
