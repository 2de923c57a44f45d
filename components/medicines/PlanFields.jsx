import { Fragment } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { Heading } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { followingStep } from '@/lib/medicines/formValues';
import { StepFields } from './StepFields';

/** The plan's steps. A plan with one step does not speak of steps at all. */
export function PlanFields({ draft, canAddStep }) {
	const { t } = useWording();
	const { getValues, setValue } = useFormContext();
	const { fields, append, remove } = useFieldArray({ name: 'steps' });

	function addStep() {
		const last = `steps.${fields.length - 1}`;
		const { endDate, next } = followingStep(getValues(last), draft, Date.now());
		setValue(`${last}.endDate`, endDate);
		append(next, { shouldFocus: false });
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
					<StepFields index={index} />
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
