import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipWrap } from '@/components/ui/choice';
import { useNow } from '@/hooks/useClock';
import { useSteady } from '@/hooks/useSteady';
import { useNameChoices } from '@/hooks/useSymptomNames';
import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { MINUTE_MS } from '@/lib/days';
import { choiceKey, isSuggestion } from '@/lib/symptoms/names';
import { longestWordLength } from '@/lib/text';
import { confirmByTouch } from '@/services/haptics';
import { showMessage } from '@/store/messages';
import { useOverlays } from '@/store/overlays';
import { addName } from '@/store/symptomNames';
import { logSeverity } from '@/store/symptoms';
import { LazyLogSheet } from './LazyLogSheet';
import { SeverityField } from './SeverityField';

const USUAL_COUNT = 5;
const CHIP = 'min-h-14 grow basis-[8rem] px-2';
const LETTERS_IN_CHIP = 12;
// The scale closes by itself, so that a tap hours later cannot change this log in place of a new one.
const OPEN_FOR_MS = 5 * MINUTE_MS;

const SymptomChip = memo(function SymptomChip({ id, name, isOpen, onToggle }) {
	const { t } = useWording();
	return (
		<Chip
			label={name}
			aria-label={t('symptoms.card.log', { name })}
			aria-expanded={isOpen}
			selected={isOpen}
			className={cn(CHIP, longestWordLength(name) > LETTERS_IN_CHIP && 'basis-auto')}
			onPress={() => onToggle(id)}
		/>
	);
});

/** Two taps make a log: a usual symptom, then its severity. Another number corrects that log. */
export function QuickLog({ todaysLogs }) {
	const { t } = useWording();
	const now = useNow();
	const isCovered = useOverlays(({ openSheets }) => openSheets > 0);
	// The symptoms are put in order again only while they are out of sight.
	const orderKey = useIsFocused() && !isCovered;
	const choices = useNameChoices('symptomTypes', { orderKey }).slice(0, USUAL_COUNT);
	const [opened, setOpened] = useState(null);
	const [sheet, setSheet] = useState(null);
	const choice =
		now - opened?.at < OPEN_FOR_MS && choices.find((one) => choiceKey(one) === opened.key);
	const log = choice ? todaysLogs.find(({ id }) => id === opened.logId) : undefined;

	// Resolving turns on Tap's guard, so that a double tap does not open the scale and close it.
	const toggle = useSteady(async (key) => {
		setOpened(choice && key === opened.key ? null : { key, at: now, logId: randomUUID() });
	});

	async function rate(severity) {
		const saved = await logSeverity({ id: opened.logId, choice, severity });
		confirmByTouch();
		showMessage(t('symptoms.log.saved', { name: choice.name, severity }), saved);
	}

	function openSheet(props) {
		setOpened(null);
		setSheet(props);
	}

	async function addDetails() {
		const { id } = isSuggestion(choice) ? await addName('symptomTypes', choice.name) : choice;
		openSheet({ log, symptomTypeId: id });
	}

	return (
		<>
			<ChipWrap>
				{choices.map((one) => (
					<SymptomChip
						key={choiceKey(one)}
						id={choiceKey(one)}
						name={one.name}
						isOpen={one === choice}
						onToggle={toggle}
					/>
				))}
				<Chip
					icon="plus"
					label={t('symptoms.card.other')}
					aria-label={t('symptoms.card.otherSymptom')}
					className={CHIP}
					onPress={() => openSheet({})}
				/>
			</ChipWrap>
			{choice && (
				<View className="gap-1">
					<SeverityField value={log?.severity} onChange={rate} />
					<View className="flex-row flex-wrap justify-between">
						<Button variant="plain" label={t('symptoms.card.details')} onPress={addDetails} />
						<Button
							variant="plain"
							label={t(log ? 'common.done' : 'common.cancel')}
							onPress={() => setOpened(null)}
						/>
					</View>
				</View>
			)}
			{sheet && <LazyLogSheet {...sheet} onClose={() => setSheet(null)} />}
		</>
	);
}
