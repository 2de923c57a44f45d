import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useWording } from '@/hooks/useWording';

const restore = async () => (await import('./entry')).restorePurchases();

export function PremiumSettings() {
	const { t } = useWording();
	return (
		<RowGroup>
			<Row icon="star" title={t('common.places.paywall')} href="/paywall" />
			<Row icon="rotate-ccw" title={t('premium.restore')} onPress={restore} />
		</RowGroup>
	);
}
