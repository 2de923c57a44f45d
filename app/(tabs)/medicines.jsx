import { lazyComponent } from '@/components/ui/lazy';

export default lazyComponent(() => import('@/components/medicines/MedicinesScreen'));
