import { View } from 'react-native';

import { DoseStatus, STATUS_LOOKS } from '@/components/doses/DoseStatus';
import { Icon } from '@/components/ui/icon';
import { MonthCalendar } from '@/components/ui/month-calendar';
import { useNow } from '@/hooks/useClock';
import { useDosesOf } from '@/hooks/useDoses';
import { useWording } from '@/hooks/useWording';
import { monthRange } from '@/lib/days';
import { groupInto } from '@/lib/lists';
import { shownStatus } from '@/lib/medicines/wording';

// A day is marked with the first of these that any of its doses has.
const BY_ATTENTION = ['missed', 'notRecorded', 'skipped', 'pending', 'taken'];

export function DoseCalendar({ medicine, month, ...calendar }) {
	const { t } = useWording();
	const now = useNow();
	const days = groupInto(useDosesOf(medicine, monthRange(month)) ?? [], (dose) => dose.day);

	function markOf(day) {
		const statuses = groupInto(days.get(day) ?? [], (dose) => shownStatus(dose, now));
		const present = BY_ATTENTION.filter((status) => statuses.has(status));
		if (!present.length) return null;
		const { icon, tone } = STATUS_LOOKS[present[0]];
		const counted = (status) => t(`doses.counts.${status}`, { count: statuses.get(status).length });
		return {
			mark: <Icon name={icon} tone={tone} size={18} />,
			label: present.map(counted).join(', '),
		};
	}

	return (
		<>
			<MonthCalendar month={month} markOf={markOf} {...calendar} />
			<View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
				{Object.keys(STATUS_LOOKS).map((status) => (
					<DoseStatus key={status} status={status} />
				))}
			</View>
		</>
	);
}
