// Stands in for services/billing: the local store, which a test can keep, restart or spy on.
import { createLocalBilling } from '@/services/localBilling';

export const appStore = { billing: null };

export const openBilling = (cached) => (appStore.billing ??= createLocalBilling(cached));
