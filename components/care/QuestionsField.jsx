import { CheckRow } from '@/components/records/CheckRow';
import { RowGroup } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { useWording } from '@/hooks/useWording';
import { toggled } from '@/lib/lists';
import { excerpt } from '@/lib/journal/excerpt';

/** Which of `questions` go with an appointment, as a list of ids. */
export function QuestionsField({ questions, value, onChange, ...field }) {
	const { t } = useWording();
	return (
		<Field {...field}>
			<RowGroup>
				{questions.map(({ id, text, status }) => (
					<CheckRow
						key={id}
						className="px-4"
						title={excerpt(text)}
						detail={status === 'answered' && t('care.statuses.answered')}
						isChecked={value.includes(id)}
						// A promise turns on Tap's guard, so that a double tap does not tick and untick.
						onPress={async () => onChange(toggled(value, id))}
					/>
				))}
			</RowGroup>
		</Field>
	);
}
