import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MultiChoiceField } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/useWording';
import { OVERLAY_KINDS } from '@/lib/symptoms/overlays';

/** The chart's `caption`, and the switches for its overlays. They sit above it, so they never move. */
export function OverlayToggles({ caption, marks, value, onChange }) {
	const { t } = useWording();
	const [isOpen, setOpen] = useState(false);
	return (
		<View className="-mb-2 -mt-3">
			<View className="flex-row flex-wrap items-center justify-between">
				<Text variant="small" tone="muted" className="shrink py-3">
					{caption}
				</Text>
				<Button
					variant="plain"
					className="-mx-2 gap-1"
					icon={isOpen ? 'chevron-up' : 'layers'}
					label={t('symptoms.overlays.title')}
					aria-expanded={isOpen}
					onPress={async () => setOpen(!isOpen)}
				/>
			</View>
			{isOpen && (
				<View className="pb-3">
					<MultiChoiceField
						hideLabel
						label={t('symptoms.overlays.title')}
						options={OVERLAY_KINDS.map((kind) => ({
							value: kind,
							label: `${t(`symptoms.overlays.${kind}`)} (${marks[kind].length})`,
						}))}
						value={value}
						onChange={onChange}
					/>
				</View>
			)}
		</View>
	);
}
