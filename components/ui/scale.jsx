import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { Button } from './button';
import { Field } from './field';
import { OptionGrid } from './option-grid';
import { Text } from './text';

const POINTS = Array.from({ length: 11 }, (_, point) => point);

/** Unsets the field called `label`. */
export function ClearButton({ label, onChange }) {
	const { t } = useWording();
	return (
		<Button
			variant="plain"
			label={t('common.clear')}
			aria-label={t('common.clearField', { label })}
			onPress={() => onChange(null)}
		/>
	);
}

/**
 * 0 to 10 as buttons, with words for both ends. Null is unset, which is not 0. With `optional` it
 * has a Clear button: a second tap on the number would clear it by tremor.
 */
export function ScaleField({ value, onChange, lowWord, highWord, optional, ...field }) {
	const { t } = useWording();
	const options = POINTS.map((point) => ({
		value: point,
		text: String(point),
		label: t('common.scalePoint', { label: field.label, point }),
	}));
	return (
		<Field {...field}>
			<OptionGrid
				large
				label={field.label}
				options={options}
				columns={6}
				value={value}
				onChange={onChange}
			/>
			<View
				className={
					optional ? 'min-h-12 flex-row flex-wrap items-center justify-between' : undefined
				}
			>
				<Text variant="small" tone="muted" className="shrink">
					{t('common.scaleEnds', { low: lowWord, high: highWord })}
				</Text>
				{optional && value != null && <ClearButton label={field.label} onChange={onChange} />}
			</View>
		</Field>
	);
}
