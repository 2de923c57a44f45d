import { lazyComponent } from '@/components/ui/lazy';

export const LazySymptomScreen = lazyComponent(() => import('./SymptomScreen'));
