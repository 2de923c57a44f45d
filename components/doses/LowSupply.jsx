import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useSupply } from '@/hooks/useDoses';
import { useWording } from '@/hooks/useWording';

/** It sits below the doses, since a Taken tap brings it up and must move no row. */
export function LowSupply({ medicine }) {
	const { t } = useWording();
	const supply = useSupply(medicine);
	if (!supply?.isLow) return null;
	const text = t('medicines.supply.low', { name: medicine.name, count: supply.left });
	return (
		<Tap
			href={`/medicines/${medicine.id}`}
			aria-label={text}
			className="flex-row items-center gap-2 border-t border-separator pt-3"
		>
			<Icon name="package" tone="warning" size={20} />
			<Text className="flex-1">{text}</Text>
			<Icon name="chevron-right" tone="outline" size={20} />
		</Tap>
	);
}
