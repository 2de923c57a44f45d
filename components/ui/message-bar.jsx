import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { dayOf } from '@/lib/days';
import { dayText } from '@/lib/format';
import { joined } from '@/lib/records';
import { dismissMessage, useMessage } from '@/store/messages';
import { Standby } from './after-paint';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

async function undoAndDismiss() {
	const { message } = useMessage.getState();
	await message?.undo();
	if (useMessage.getState().message === message) dismissMessage();
}

function Message({ text, shownAt, canUndo, isError, isMirrored }) {
	const wording = useWording();
	const { t, today } = wording;
	// Yesterday's "Taken" must not pass for today's.
	const day = shownAt ? dayOf(shownAt) : today;
	const direction = isMirrored ? 'flex-row-reverse' : 'flex-row';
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
				className="grow basis-40 flex-row items-center gap-2 px-3 py-2"
			>
				<Icon
					name={isError ? 'alert-circle' : 'check-circle'}
					tone={isError ? 'destructive' : 'success'}
					size={20}
				/>
				{/* The key has the same words read out again. */}
				<Text key={shownAt} variant="small" className="flex-1">
					{joined(day !== today && dayText(day, today, wording), text)}
				</Text>
			</View>
			<View className={direction}>
				{canUndo && <Button variant="plain" label={t('common.undo')} onPress={undoAndDismiss} />}
				<IconButton icon="x" tone="muted" label={t('common.dismiss')} onPress={dismissMessage} />
			</View>
		</View>
	);
}

/**
 * Sits below the content and never over it. `since` hides a message that is older than its host.
 * With `isExpected`, it is drawn before there is one.
 */
export function MessageBar({ since = 0, isExpected = false }) {
	const message = useMessage((state) => (state.message?.shownAt >= since ? state.message : null));
	return (
		<View aria-live="polite">
			<Standby isShown={Boolean(message)} isExpected={isExpected}>
				<Message {...message} canUndo={!message || Boolean(message.undo)} />
			</Standby>
		</View>
	);
}
