import { DAY_MS } from '@/lib/days';
import { honouredEntitlement } from '../entitlements';

const lastCheckedAt = '2027-02-01T08:00:00.000Z';
const after = (days) => Date.parse(lastCheckedAt) + days * DAY_MS;
const monthly = { type: 'subscription', active: true, lastCheckedAt };
const lifetime = { type: 'lifetime', active: true, lastCheckedAt };

test('a subscription is honoured for exactly 7 days from its last check, even past its renewal', () => {
	const renewing = { ...monthly, expiresAt: new Date(after(1)).toISOString() };
	expect(honouredEntitlement([renewing], after(7))).toBe(renewing);
	expect(honouredEntitlement([renewing], after(7) + 1)).toBeUndefined();
});

test('Lifetime Access is honoured for ever, and ahead of a subscription', () => {
	expect(honouredEntitlement([lifetime], after(36_500))).toBe(lifetime);
	expect(honouredEntitlement([monthly, lifetime], after(1))).toBe(lifetime);
});

test('what the store called inactive unlocks nothing', () => {
	const ended = [monthly, lifetime].map((entitlement) => ({ ...entitlement, active: false }));
	expect(honouredEntitlement(ended, after(0))).toBeUndefined();
});
