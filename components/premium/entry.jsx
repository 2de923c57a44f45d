// Everything Premium is reached through import() of this one file. In a browser, code that two
// lazy chunks share is loaded at start-up.
import { PatternsScreen } from '@/components/patterns/PatternsScreen';
import { SavedSummaries } from '@/components/summary/SavedSummaries';
import { SummaryScreen } from '@/components/summary/SummaryScreen';
import { PaywallScreen } from './PaywallScreen';
import { PremiumGate } from './PremiumGate';

export { restorePurchases } from '@/store/premium';

export const PaywallRoute = () => <PremiumGate screen={PaywallScreen} />;

export const PatternsRoute = () => <PremiumGate screen={PatternsScreen} />;

export const SummaryRoute = () => <PremiumGate screen={SummaryScreen} list={SavedSummaries} />;
