import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { lazyComponent } from '@/components/ui/lazy';
import { useWording } from '@/hooks/useWording';
import { useData } from '@/store/data';
import { useOverlays } from '@/store/overlays';
import { selectProfile } from '@/store/profile';

const Onboarding = lazyComponent(() => import('@/components/onboarding/Onboarding'));
const StorageProblem = lazyComponent(() => import('@/components/backup/StorageProblem'));

/** Shows the app once its records are open and onboarding is done, and otherwise what is in the way. */
export function RecordsGate({ children }) {
	const { t } = useWording();
	const status = useData((state) => state.status);
	const damage = useData((state) => state.damage);
	const hasProfile = useData((state) => Boolean(selectProfile(state)));
	const [acceptedKeys, accept] = useState([]);
	const hasOpenSheet = useOverlays(({ openSheets }) => openSheets > 0);
	const [showsProblem, setShowsProblem] = useState(false);

	// Damage that an old month reveals waits for an open form, so that what was typed is not lost.
	const hasProblem = status === 'failed' || damage.some(({ key }) => !acceptedKeys.includes(key));
	const shouldShow = hasProblem && (showsProblem || !hasOpenSheet);
	if (shouldShow !== showsProblem) setShowsProblem(shouldShow);

	if (status === 'opening') return null;
	if (status === 'waiting') {
		return (
			<EmptyState icon="copy" title={t('common.otherTabTitle')} text={t('common.otherTabText')} />
		);
	}
	if (shouldShow) {
		return <StorageProblem onContinue={() => accept(damage.map(({ key }) => key))} />;
	}
	return hasProfile ? children : <Onboarding />;
}
