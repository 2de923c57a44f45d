import { useWatch } from 'react-hook-form';

import { ChoiceField, MultiChoiceField } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { Bound } from '@/components/ui/form';
import { SwitchField } from '@/components/ui/switch-field';
import { NumberField, TextField } from '@/components/ui/text-field';
import { SCHEDULE_TYPES } from '@/constants/medicines';
import { useWording } from '@/hooks/useWording';
import { daysBetween } from '@/lib/days';
import { capitalised } from '@/lib/format';
import { TimesField } from './TimesField';

function EndField({ onNewEnd, onChange, ...field }) {
	function change(day) {
		onNewEnd(day);
		onChange(day);
	}
	return <DateField optional onChange={change} {...field} />;
}

function IntervalFields({ name }) {
	const { t } = useWording();
	const units = ['days', 'months'].map((value) => ({
		value,
		label: t(`medicines.units.${value}`),
	}));
	return (
		<>
			<Bound
				name={name('every')}
				input={NumberField}
				inputMode="numeric"
				label={t('medicines.every')}
			/>
			<Bound
				name={name('unit')}
				input={ChoiceField}
				fills
				hideLabel
				label={t('medicines.unit')}
				options={units}
			/>
			<Bound
				name={name('fromLastDose')}
				input={SwitchField}
				label={t('medicines.fromLastDose')}
				hint={t('medicines.fromLastDoseHint')}
			/>
		</>
	);
}

/** The amount, schedule and dates of the plan's step at `index`. `onNewEnd` is told first. */
export function StepFields({ index, onNewEnd }) {
	const { t, format } = useWording();
	const name = (field) => `steps.${index}.${field}`;
	const [scheduleType, startDate, endDate] = useWatch({
		name: ['scheduleType', 'startDate', 'endDate'].map(name),
	});
	const length = endDate && startDate ? daysBetween(startDate, endDate) + 1 : 0;
	const schedules = SCHEDULE_TYPES.map((value) => ({
		value,
		label: t(`medicines.schedules.${value}`),
		className: 'grow basis-[8rem] px-2',
	}));
	const weekdays = format.weekdays.map((value) => ({
		value,
		label: capitalised(format.shortWeekday(value)),
		'aria-label': format.weekday(value),
		className: 'min-w-[4.5rem] grow',
	}));

	return (
		<>
			<Bound
				name={name('dose')}
				input={TextField}
				label={t('medicines.dose')}
				placeholder={t('medicines.doseExample')}
				autoCapitalize="none"
				autoCorrect={false}
			/>
			<Bound
				name={name('scheduleType')}
				input={ChoiceField}
				label={t('medicines.schedule')}
				options={schedules}
			/>
			{scheduleType === 'weekdays' && (
				<Bound
					name={name('weekdays')}
					input={MultiChoiceField}
					label={t('medicines.weekdays')}
					options={weekdays}
				/>
			)}
			{scheduleType === 'intervalDays' && <IntervalFields name={name} />}
			{scheduleType !== 'asNeeded' && <Bound name={name('times')} input={TimesField} />}
			<Bound
				name={name('startDate')}
				input={DateField}
				label={t('medicines.startDate')}
				hint={scheduleType === 'intervalDays' ? t('medicines.firstDoseHint') : undefined}
			/>
			<Bound
				name={name('endDate')}
				input={EndField}
				onNewEnd={onNewEnd}
				label={t('medicines.endDate')}
				placeholder={t('medicines.noEnd')}
				hint={length > 0 ? t('medicines.lasts', { count: length }) : undefined}
			/>
		</>
	);
}
