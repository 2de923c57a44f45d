import { Platform } from 'react-native';

import { RecordSheet } from '@/components/records/RecordSheet';
import { DateField } from '@/components/ui/date-field';
import { Bound } from '@/components/ui/form';
import { TextField } from '@/components/ui/text-field';
import { useWording } from '@/hooks/useWording';
import { labTestForm } from '@/schemas/careTeam';

// Some results are negative, and a phone's decimal keypad has no minus sign.
const SIGNED_KEYPAD = Platform.select({
	ios: { keyboardType: 'numbers-and-punctuation' },
	android: { keyboardType: 'numeric' },
	default: { inputMode: 'decimal' },
});

const Measure = (props) => <Bound input={TextField} {...SIGNED_KEYPAD} {...props} />;

/** A new result takes its name, unit and range from `template`, an earlier one. */
export default function LabTestSheet({ record, template, onClose }) {
	const { t, format, today } = useWording();
	const { name = '', unit = '', refLow, refHigh } = record ?? template ?? {};
	return (
		<RecordSheet
			collection="labTests"
			strings="labs.test"
			record={record}
			schema={labTestForm(format.decimalMark())}
			values={{
				name,
				unit,
				date: record?.date ?? today,
				value: format.typed(record?.value),
				textValue: record?.textValue ?? '',
				refLow: format.typed(refLow),
				refHigh: format.typed(refHigh),
			}}
			onClose={onClose}
		>
			<Bound name="name" input={TextField} label={t('labs.name')} />
			<Bound name="date" input={DateField} max={today} label={t('common.date')} />
			<Measure name="value" label={t('labs.value')} />
			<Bound
				name="unit"
				input={TextField}
				autoCapitalize="none"
				autoCorrect={false}
				label={t('labs.unit')}
			/>
			<Measure name="refLow" label={t('labs.refLow')} />
			<Measure name="refHigh" label={t('labs.refHigh')} hint={t('labs.rangeHint')} />
			<Bound
				name="textValue"
				input={TextField}
				label={t('labs.textValue')}
				hint={t('labs.textHint')}
			/>
		</RecordSheet>
	);
}
