import { lazyComponent } from '@/components/ui/lazy';

/** What both lab lists share; each brings its own Row. */
export const LAB_KIND = {
	strings: 'labs.test',
	icon: 'thermometer',
	Sheet: lazyComponent(() => import('./LabTestSheet')),
};
