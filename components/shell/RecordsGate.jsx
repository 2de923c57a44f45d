import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { lazyComponent } from '@/components/ui/lazy';
import { useData } from '@/store/data';
import { selectProfile } from '@/store/profile';

const Onboarding = lazyComponent(() => import('@/components/onboarding/Onboarding'));
const StorageProblem = lazyComponent(() => import('@/components/backup/StorageProblem'));

/** Shows the app once its records are open and onboarding is done, and otherwise what is in the way. */
export function RecordsGate({ children }) {
	const { t } = useTranslation();
	const status = useData((state) => state.status);
	const damageCount = useData((state) => state.damage.length);
	const hasProfile = useData((state) => Boolean(selectProfile(state)));
	const [acceptedDamageCount, acceptDamage] = useState(0);

	if (status === 'opening') return null;
	if (status === 'waiting') {
		return (
			<EmptyState icon="copy" title={t('common.otherTabTitle')} text={t('common.otherTabText')} />
		);
	}
	if (status === 'failed' || damageCount > acceptedDamageCount) {
		return <StorageProblem onContinue={() => acceptDamage(damageCount)} />;
	}
	return hasProfile ? children : <Onboarding />;
}
