import { Fragment } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Heading } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { shiftDay } from '@/lib/days';
import { endOfStep } from '@/lib/medicines/formValues';
import { isInterval } from '@/lib/medicines/steps';
import { StepFields } from './StepFields';

/** The plan's steps. A plan with one step does not speak of steps at all. */
export function PlanFields({ startAfter, canAddStep }) {
	const { t, today } = useWording();
	const { getValues, setValue } = useFormContext();
	const { fields, append, remove } = useFieldArray({ name: 'steps' });

	function addStep() {
		const steps = getValues('steps');
		const last = steps.at(-1);
		const startDate = startAfter(steps, endOfStep(last, today));
		if (!last.endDate) setValue(`steps.${steps.length - 1}.endDate`, shiftDay(startDate, -1));
		append({ ...last, startDate, endDate: null }, { shouldFocus: false });
	}

	/** A step that followed straight on from the one at `index` goes on doing so. */
	function followEnd(index, newEnd) {
		const steps = getValues('steps');
		const { endDate } = steps[index];
		if (!newEnd || !endDate || !steps[index + 1]) return;
		// The doses before may have been taken out to make a pause, which must not close up.
		if (isInterval(steps[index]) && newEnd < endDate) return;
		const after = (day) => startAfter(steps.slice(0, index + 1), day);
		if ([shiftDay(endDate, 1), after(endDate)].includes(steps[index + 1].startDate))
			setValue(`steps.${index + 1}.startDate`, after(newEnd));
	}

	function removeStep(index) {
		// The step that is now last runs as long as the plan did, so that doses do not stop unnoticed.
		if (index === fields.length - 1)
			setValue(`steps.${index - 1}.endDate`, getValues(`steps.${index}.endDate`));
		remove(index);
	}

	return (
		<>
			{fields.map(({ id }, index) => (
				<Fragment key={id}>
					{fields.length > 1 && (
						<View className="flex-row items-center border-t border-separator pt-2">
							<Heading className="flex-1">{t('medicines.step', { number: index + 1 })}</Heading>
							<IconButton
								icon="trash-2"
								tone="muted"
								label={t('medicines.removeStep', { number: index + 1 })}
								onPress={() => removeStep(index)}
							/>
						</View>
					)}
					<StepFields index={index} onNewEnd={(day) => followEnd(index, day)} />
				</Fragment>
			))}
			{canAddStep && (
				<Button
					variant="outline"
					icon="corner-down-right"
					label={t('medicines.addStep')}
					onPress={addStep}
				/>
			)}
		</>
	);
}
