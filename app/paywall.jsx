import { lazyComponent } from '@/components/ui/lazy';

export default lazyComponent(async () => ({
	default: (await import('@/components/premium/entry')).PaywallRoute,
}));
