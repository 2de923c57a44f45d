import { lazyComponent } from '@/components/ui/lazy';

export const MedicineSheet = lazyComponent(() => import('./MedicineSheet'));
