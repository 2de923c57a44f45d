import { lazyComponent } from '@/components/ui/lazy';

const SHEETS = {
	answer: lazyComponent(() => import('./DoseSheet')),
	move: lazyComponent(() => import('./MoveSheet')),
	site: lazyComponent(() => import('./SiteSheet')),
};

/** Shows `sheet`, which is null or `{ kind, medicine, dose }`. */
export function DoseSheets({ sheet, onClose }) {
	if (!sheet) return null;
	const { kind, ...subject } = sheet;
	const OpenSheet = SHEETS[kind];
	return <OpenSheet {...subject} onClose={onClose} />;
}
