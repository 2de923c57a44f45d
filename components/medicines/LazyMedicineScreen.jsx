import { lazyComponent } from '@/components/ui/lazy';

export const LazyMedicineScreen = lazyComponent(() => import('./MedicineScreen'));
