import { lazyComponent } from '@/components/ui/lazy';

export const LazyEntrySheet = lazyComponent(() => import('./EntrySheet'));
