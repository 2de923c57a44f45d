import { lazyComponent } from '@/components/ui/lazy';

// Two screens show these. Through one import(), their code stays out of the first load.
export const LazyBackupControls = lazyComponent(() => import('./BackupControls'));
