import { createLocalBilling } from './localBilling';

/**
 * @typedef {{ productId: string, type: 'subscription' | 'lifetime', active: boolean, expiresAt?: string }} Entitlement
 *
 * @typedef {object} Billing Every method rejects when, and only when, the store cannot be reached.
 * @property {() => Promise<{ id: string, type: string, price: number, currency: string }[]>} getProducts
 * @property {(productId: string) => Promise<{ outcome: 'purchased' | 'cancelled' | 'refused', entitlements?: Entitlement[] }>} purchase
 * @property {() => Promise<Entitlement[]>} restore May ask the user to sign in to the store.
 * @property {() => Promise<Entitlement[]>} currentEntitlements Never asks the user anything.
 * @property {boolean} [isLocal] Makes the paywall say that nothing is charged.
 */

let billing;

/** @returns {Billing} The app's one store, opened on first use with the cached entitlements. */
export const openBilling = (cached) => (billing ??= createLocalBilling(cached));
