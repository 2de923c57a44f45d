import { useWording } from '@/hooks/useWording';
import { setClearDayTriggers } from '@/store/symptoms';
import { NamesField } from './NamesField';

/** The triggers of a day without symptoms. Each tap is saved at once. */
export default function ClearDayTriggers({ mark }) {
	const { t } = useWording();
	return (
		<NamesField
			collection="triggers"
			label={t('symptoms.clear.triggers')}
			value={mark.triggerIds}
			onChange={(triggerIds) => setClearDayTriggers(mark, triggerIds)}
		/>
	);
}
