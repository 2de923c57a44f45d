import { DAY_MS } from '@/lib/days';

const OFFLINE_GRACE_MS = 7 * DAY_MS;

const isHonoured = ({ active, type, lastCheckedAt }, now) =>
	active && (type === 'lifetime' || now - Date.parse(lastCheckedAt) <= OFFLINE_GRACE_MS);

/**
 * The cached entitlement that unlocks Premium at `now`, if any; lifetime comes first. Only the
 * store can tell whether a subscription was renewed, so `expiresAt` never ends one here.
 */
export function honouredEntitlement(entitlements, now) {
	const honoured = entitlements.filter((entitlement) => isHonoured(entitlement, now));
	return honoured.find(({ type }) => type === 'lifetime') ?? honoured[0];
}
