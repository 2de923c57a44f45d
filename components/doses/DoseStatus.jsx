import { Badge } from '@/components/ui/badge';
import { useWording } from '@/hooks/useWording';

export const STATUS_LOOKS = {
	taken: { icon: 'check-circle', tone: 'success' },
	skipped: { icon: 'skip-forward', tone: 'muted' },
	missed: { icon: 'x-circle', tone: 'warning' },
	notRecorded: { icon: 'help-circle', tone: 'warning' },
	pending: { icon: 'clock', tone: 'muted' },
};

export function DoseStatus({ status }) {
	const { t } = useWording();
	return <Badge label={t(`doses.status.${status}`)} {...STATUS_LOOKS[status]} />;
}
