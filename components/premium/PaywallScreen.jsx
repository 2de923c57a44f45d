import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useModelSizes } from '@/hooks/useModelSizes';
import { useWording } from '@/hooks/useWording';
import { restorePurchases } from '@/store/premium';
import { Plans } from './Plans';

function Benefits({ isUnlocked }) {
	const { t } = useWording();
	const sizes = useModelSizes();
	return (
		<RowGroup>
			<Row
				icon="trending-up"
				title={t('common.places.patterns')}
				details={[t('premium.patterns')]}
				href={isUnlocked ? '/patterns' : undefined}
			/>
			<Row
				icon="file-text"
				title={t('common.places.summary')}
				details={[t('premium.summary'), sizes && t('premium.modelNeeds', sizes)]}
				href={isUnlocked ? '/summary' : undefined}
			/>
		</RowGroup>
	);
}

/** `list` is a screen's list that takes the offer as its `header`. */
export function PaywallScreen({ entitlement, list: List }) {
	const { t } = useWording();
	const offer = (
		<>
			{entitlement && (
				<Notice
					icon="check-circle"
					tone="success"
					title={t('premium.active')}
					text={t(`premium.plans.${entitlement.productId}.name`)}
				/>
			)}
			<Benefits isUnlocked={Boolean(entitlement)} />
			{entitlement?.type !== 'lifetime' && <Plans isSubscribed={Boolean(entitlement)} />}
			<Button variant="plain" label={t('premium.restore')} onPress={restorePurchases} />
			<Text variant="small" tone="muted" className="text-center">
				{t('premium.alwaysFree')}
			</Text>
		</>
	);
	return (
		<Screen title={t('common.places.paywall')}>
			{List ? <List header={offer} /> : <ScreenScroll>{offer}</ScreenScroll>}
		</Screen>
	);
}
