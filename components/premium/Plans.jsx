import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup, SectionTitle } from '@/components/ui/card';
import { Loading } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { showFailure } from '@/store/messages';
import { buyPlan, readOffer } from '@/store/premium';

function Plan({ product: { id, price, currency } }) {
	const { t, format } = useWording();
	const { locale } = format;
	const name = t(`premium.plans.${id}.name`);
	const terms = t(`premium.plans.${id}.terms`, {
		price: price.toLocaleString(locale, { style: 'currency', currency }),
	});
	return (
		<Row
			title={name}
			details={[terms]}
			aria-label={t('common.labelled', { label: name, value: terms })}
			ignoresEcho
			onPress={() => buyPlan(id)}
		/>
	);
}

/** The plans on sale. A subscriber is offered only Lifetime Access. */
export function Plans({ isSubscribed }) {
	const { t } = useWording();
	const [offer, setOffer] = useState();
	const isLoading = offer === undefined;
	useEffect(() => {
		if (isLoading) readOffer().then(setOffer, showFailure);
	}, [isLoading]);

	if (isLoading) return <Loading />;
	if (!offer) {
		return (
			<Notice role="alert" icon="wifi-off" text={t('premium.setbacks.unreachable')}>
				<Button variant="secondary" label={t('common.retry')} onPress={() => setOffer()} />
			</Notice>
		);
	}
	return (
		<>
			<SectionTitle>{t('premium.choosePlan')}</SectionTitle>
			{offer.isLocal && <Text tone="muted">{t('premium.nothingCharged')}</Text>}
			<RowGroup>
				{offer.products
					.filter(({ type }) => !isSubscribed || type === 'lifetime')
					.map((product) => (
						<Plan key={product.id} product={product} />
					))}
			</RowGroup>
		</>
	);
}
