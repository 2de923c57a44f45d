import { useState } from 'react';
import { Dimensions, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { cn } from '@/lib/cn';
import { dismissMessage, useMessage } from '@/store/messages';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

const BAR_REACH = 220;
let wasTouchedInCorner = false;

/** Remembers whether the finger is where Undo would appear. */
export function noteTouch({ nativeEvent }) {
	const { pageX, pageY } = nativeEvent.changedTouches?.[0] ?? nativeEvent;
	const { width, height } = Dimensions.get('window');
	wasTouchedInCorner = pageX > width / 2 && pageY > height - BAR_REACH;
}

function Message({ text, undo, isError }) {
	const { t } = useWording();
	const [isMirrored] = useState(wasTouchedInCorner);
	const direction = isMirrored ? 'flex-row-reverse' : 'flex-row';

	async function undoAndDismiss() {
		const undone = useMessage.getState().message;
		await undo();
		if (useMessage.getState().message === undone) dismissMessage();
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
				className="grow basis-40 flex-row items-center gap-2 px-3 py-2"
			>
				<Icon
					name={isError ? 'alert-circle' : 'check-circle'}
					tone={isError ? 'destructive' : 'success'}
					size={20}
				/>
				<Text variant="small" className="flex-1">
					{text}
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
	const message = useMessage((state) => state.message);
	return (
		<View aria-live="polite">
			{message?.shownAt >= since && <Message key={message.shownAt} {...message} />}
		</View>
	);
}
