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
	const damage = useData((state) => state.damage);
	const hasProfile = useData((state) => Boolean(selectProfile(state)));
	const [acceptedKeys, accept] = useState([]);

	if (status === 'opening') return null;
	if (status === 'waiting') {
		return (
			<EmptyState icon="copy" title={t('common.otherTabTitle')} text={t('common.otherTabText')} />
		);
	}
	if (status === 'failed' || damage.some(({ key }) => !acceptedKeys.includes(key))) {
		return <StorageProblem onContinue={() => accept(damage.map(({ key }) => key))} />;
	}
	return hasProfile ? children : <Onboarding />;
}
