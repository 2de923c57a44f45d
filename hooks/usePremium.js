import { useEffect, useState } from 'react';

import { honouredEntitlement } from '@/lib/premium/entitlements';
import { onForeground } from '@/services/appState';
import { showFailure } from '@/store/messages';
import { checkEntitlements } from '@/store/premium';
import { useNow } from './useClock';
import { useRecords } from './useRecords';

/**
 * The `entitlement` that unlocks Premium, if any, checked with the store while this is mounted.
 * `isUndecided` while an old subscription awaits the store's answer.
 */
export function usePremium() {
	const cached = useRecords('entitlements');
	const entitlement = honouredEntitlement(cached, useNow());
	const [isChecked, setIsChecked] = useState(false);

	useEffect(() => {
		const check = () =>
			checkEntitlements()
				.catch(showFailure)
				.then(() => setIsChecked(true));
		check();
		return onForeground(check);
	}, []);

	return { entitlement, isUndecided: !entitlement && !isChecked && cached.length > 0 };
}
