import { Row } from '@/components/ui/row';
import { useNames } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { logLines } from '@/lib/symptoms/wording';
import { Severity } from './Severity';

/** One log, which a tap opens. Among logs of one type, `byDate` titles it by its time instead. */
export function LogRow({ log, byDate, shownDay, onOpen, className }) {
	const { t, format, today } = useWording();
	const name = useNames('symptomTypes').get(log.symptomTypeId);
	const context = { today, shownDay, triggerNames: useNames('triggers') };
	const [when, ...rest] = logLines(log, context, { t, format });
	const spoken = [t('symptoms.log.spoken', { name, severity: log.severity }), when, ...rest];
	return (
		<Row
			title={byDate ? when : name}
			details={byDate ? rest : [when, ...rest]}
			aside={<Severity value={log.severity} />}
			aria-label={spoken.filter(Boolean).join('. ')}
			className={className}
			onPress={() => onOpen(log)}
		/>
	);
}
