import { Loading } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { usePremium } from '@/hooks/usePremium';
import { useWording } from '@/hooks/useWording';
import { PaywallScreen } from './PaywallScreen';

/** Shows `screen` with Premium, and otherwise the paywall in its place, above an unlocked `list`. */
export function PremiumGate({ screen: Unlocked, list }) {
	const { t } = useWording();
	const { entitlement, isUndecided } = usePremium();
	if (entitlement) return <Unlocked entitlement={entitlement} />;
	if (!isUndecided) return <PaywallScreen list={list} />;
	return (
		<Screen title={t('common.places.paywall')}>
			<Loading />
		</Screen>
	);
}
