import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/choice';
import { lazyComponent } from '@/components/ui/lazy';
import { Text } from '@/components/ui/text';
import { useNames } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { triggersText } from '@/lib/symptoms/wording';
import { confirmByTouch } from '@/services/haptics';
import { showMessage } from '@/store/messages';
import { markClearToday, unmarkClearDay } from '@/store/symptoms';

const ClearDayTriggers = lazyComponent(() => import('./ClearDayTriggers'));

/** A "No symptoms" mark's triggers, and the way to change them. */
export function MarkTriggers({ mark }) {
	const { t } = useWording();
	const text = triggersText(mark.triggerIds, useNames('triggers'), t);
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Button
				variant="plain"
				className="self-start"
				icon={isOpen ? 'chevron-up' : 'chevron-down'}
				label={t(text ? 'symptoms.clear.changeTriggers' : 'symptoms.clear.addTriggers')}
				aria-expanded={isOpen}
				onPress={async () => setOpen(!isOpen)}
			/>
			{isOpen && <ClearDayTriggers mark={mark} />}
			{!isOpen && text && (
				<Text variant="small" tone="muted">
					{text}
				</Text>
			)}
		</>
	);
}

/** Shows a day's `mark` and takes it off. Without one, a tap marks today. */
export function ClearDay({ mark, label }) {
	const { t } = useWording();

	async function toggle() {
		const saved = await (mark ? unmarkClearDay(mark) : markClearToday());
		confirmByTouch();
		showMessage(t(mark ? 'symptoms.clear.unmarked' : 'symptoms.clear.marked'), saved);
	}

	return (
		<>
			<Chip
				icon={mark ? 'check' : 'sun'}
				label={label}
				aria-label={mark ? t('symptoms.clear.unmark', { label }) : label}
				selected={Boolean(mark)}
				className="min-h-14"
				onPress={toggle}
			/>
			{mark && <MarkTriggers mark={mark} />}
		</>
	);
}
