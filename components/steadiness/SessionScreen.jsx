import { Redirect, router, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ErrorText } from '@/components/ui/field';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { LONGEST_MS, MODES } from '@/constants/steadiness';
import { useTouchSamples } from '@/hooks/useTouchSamples';
import { useWording } from '@/hooks/useWording';
import { dayAndTime } from '@/lib/days';
import { judgeAttempt } from '@/lib/steadiness/score';
import { confirmByTouch } from '@/services/haptics';
import { announce } from '@/services/screenReader';
import { PadDrawing } from './PadDrawing';
import SessionSheet from './SessionSheet';

function Countdown({ elapsedMs }) {
	const { t } = useWording();
	const text = t('steadiness.seconds', { count: Math.ceil((LONGEST_MS.hold - elapsedMs) / 1000) });
	return (
		<View className="gap-2">
			<Text variant="heading" className="text-center">
				{text}
			</Text>
			<ProgressBar
				share={elapsedMs / LONGEST_MS.hold}
				label={t('steadiness.modes.hold.name')}
				valueText={text}
			/>
		</View>
	);
}

function Session({ mode }) {
	const { t } = useWording();
	const [outcome, setOutcome] = useState({});
	const { attempt, handlers } = useTouchSamples({
		longestMs: LONGEST_MS[mode],
		onStart: () => setOutcome({}),
		onEnd(ended) {
			const { rejection, ...figures } = judgeAttempt({ mode, ...ended });
			if (rejection) return setOutcome({ rejection });
			const now = new Date();
			setOutcome({ result: { ...figures, mode, at: now.toISOString(), ...dayAndTime(now) } });
			confirmByTouch();
			announce(t('steadiness.scoreIs', { score: figures.score }));
		},
	});

	return (
		<Screen title={t(`steadiness.modes.${mode}.name`)}>
			{/* Tracing to the right must not count as swiping back. */}
			<Stack.Screen options={{ gestureEnabled: false }} />
			<ScreenScroll scrollEnabled={!attempt} alwaysBounceVertical={false}>
				<Text>{t(`steadiness.modes.${mode}.how`)}</Text>
				{mode === 'hold' && <Countdown elapsedMs={attempt?.elapsedMs ?? 0} />}
				<View
					accessible
					role="group"
					aria-label={t(`steadiness.modes.${mode}.pad`)}
					accessibilityHint={t('steadiness.padHint')}
					className="mt-2 self-center rounded-lg bg-card web:[touch-action:none] web:select-none"
					{...handlers}
				>
					<PadDrawing mode={mode} trail={attempt?.samples ?? []} />
				</View>
				{outcome.rejection && (
					<ErrorText>{t(`steadiness.rejections.${outcome.rejection}`)}</ErrorText>
				)}
			</ScreenScroll>
			{outcome.result && (
				<SessionSheet
					result={outcome.result}
					onSaved={() => router.dismissTo('/steadiness')}
					onClose={() => setOutcome({})}
				/>
			)}
		</Screen>
	);
}

export default function SessionScreen() {
	const { mode } = useLocalSearchParams();
	return MODES.includes(mode) ? <Session mode={mode} /> : <Redirect href="/steadiness" />;
}
