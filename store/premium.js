import { t } from 'i18next';

import { createQueue } from '@/lib/queue';
import { openBilling } from '@/services/billing';
import { readRecords, transact } from './data';
import { showMessage } from './messages';

const UNREACHABLE = null;

// The store's sheet sends the app out of the foreground, which starts a check. Its answer, from
// before the purchase, must not reach the cache after the purchase has.
const inTurn = createQueue();

/** The store's answer to `ask(billing)`, or UNREACHABLE. */
async function askStore(ask) {
	const billing = openBilling(await readRecords('entitlements'));
	return ask(billing).catch(() => UNREACHABLE);
}

function cacheEntitlements(entitlements) {
	return transact(({ replace, now }) => {
		const lastCheckedAt = now.toISOString();
		replace(
			'entitlements',
			entitlements.map((entitlement) => ({
				...entitlement,
				id: entitlement.productId,
				lastCheckedAt,
			})),
		);
	});
}

const showSetback = (reason) => showMessage(t(`premium.setbacks.${reason}`), { isError: true });

/** `{ products, isLocal }`, or null when the store cannot be reached. */
export const readOffer = () =>
	askStore(async (billing) => ({
		products: await billing.getProducts(),
		isLocal: billing.isLocal,
	}));

/** Renews the cache. The store is not asked about someone who has bought nothing here. */
export const checkEntitlements = () =>
	inTurn(async () => {
		if (!(await readRecords('entitlements')).length) return;
		const entitlements = await askStore((billing) => billing.currentEntitlements());
		if (entitlements !== UNREACHABLE) await cacheEntitlements(entitlements);
	});

export const buyPlan = (productId) =>
	inTurn(async () => {
		const result = await askStore((billing) => billing.purchase(productId));
		if (result?.outcome !== 'purchased') return showSetback(result?.outcome ?? 'unreachable');
		await cacheEntitlements(result.entitlements);
		showMessage(t('premium.unlocked'));
	});

export const restorePurchases = () =>
	inTurn(async () => {
		const entitlements = await askStore((billing) => billing.restore());
		if (entitlements === UNREACHABLE) return showSetback('unreachable');
		if (!entitlements.some(({ active }) => active)) return showSetback('nothingToRestore');
		await cacheEntitlements(entitlements);
		showMessage(t('premium.restored'));
	});
