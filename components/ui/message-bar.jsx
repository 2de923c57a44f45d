import { Platform, View } from 'react-native';

import { useShownMessage } from '@/hooks/useShownMessage';
import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { dayOf } from '@/lib/days';
import { dayText } from '@/lib/format';
import { joined } from '@/lib/records';
import { dismissMessage, useMessage } from '@/store/messages';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

// A phone is told to announce each message, and TalkBack would read a live region again.
const LIVENESS = Platform.OS === 'web' ? 'polite' : 'off';

// Beside the buttons, more characters than this would make a tall, narrow column.
const SHORT_TEXT = 100;

function Message({ message }) {
	const { text, undo, shownAt, isError, isMirrored } = message;
	const wording = useWording();
	const { t, today } = wording;
	// Yesterday's "Taken" must not pass for today's.
	const day = dayOf(shownAt);
	const direction = isMirrored ? 'flex-row-reverse' : 'flex-row';

	async function undoAndDismiss() {
		await undo();
		if (useMessage.getState().message === message) dismissMessage();
	}

	return (
		<View
			className={cn(
				'flex-wrap items-center justify-end border-t border-separator bg-card px-1 py-1',
				direction,
			)}
		>
			<View
				accessible
				role={isError ? 'alert' : 'status'}
				className={cn(
					'grow flex-row items-center gap-2 px-3 py-2',
					text.length > SHORT_TEXT ? 'basis-full' : 'basis-40',
				)}
			>
				<Icon
					name={isError ? 'alert-circle' : 'check-circle'}
					tone={isError ? 'destructive' : 'success'}
					size={20}
				/>
				<Text variant="small" className="flex-1">
					{joined(day !== today && dayText(day, today, wording), text)}
				</Text>
			</View>
			<View className={direction}>
				{undo && <Button variant="plain" label={t('common.undo')} onPress={undoAndDismiss} />}
				<IconButton icon="x" tone="muted" label={t('common.dismiss')} onPress={dismissMessage} />
			</View>
		</View>
	);
}

/** Sits below the content and never over it. `since` hides a message that is older than its host. */
export function MessageBar({ since = 0 }) {
	const message = useShownMessage();
	return (
		<View aria-live={LIVENESS}>
			{message?.shownAt >= since && <Message key={message.shownAt} message={message} />}
		</View>
	);
}
