import { Bound, FormSheet } from '@/components/ui/form';
import { NumberField } from '@/components/ui/text-field';
import { HIGHEST_GOAL_ML } from '@/constants/profile';
import { useProfile } from '@/hooks/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useWording } from '@/hooks/useWording';
import { fromMl, toMl } from '@/lib/volume';
import { waterGoalForm } from '@/schemas/habits';
import { setWaterGoal } from '@/store/habits';
import { showMessage } from '@/store/messages';

export default function WaterGoalSheet({ onClose }) {
	const { t, format } = useWording();
	const { hydrationGoalMl, unitVolume: unit } = useProfile();
	const shownGoal = fromMl(hydrationGoalMl, unit);
	const schema = waterGoalForm(format.decimalMark(), Math.floor(fromMl(HIGHEST_GOAL_ML, unit)));
	const form = useSchemaForm(schema, { goal: format.typed(shownGoal) });

	async function save({ goal }) {
		// Ounces are rounded for show, so converting them back would move a goal that was left alone.
		if (goal !== shownGoal) await setWaterGoal(toMl(goal, unit));
		showMessage(t('habits.water.goalSaved'));
	}

	return (
		<FormSheet title={t('habits.water.goal')} form={form} onSave={save} onClose={onClose}>
			<Bound name="goal" input={NumberField} label={t('habits.water.goalIn', { unit })} />
		</FormSheet>
	);
}
