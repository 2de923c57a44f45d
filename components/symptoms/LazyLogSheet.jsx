import { lazyComponent } from '@/components/ui/lazy';

/** The log form, whose code loads when it is first opened. */
export const LazyLogSheet = lazyComponent(() => import('./SymptomLogSheet'));
