import { createContext, useEffect, useRef, useState } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConcealment } from '@/hooks/useConcealment';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useWording } from '@/hooks/useWording';
import { registerSheet, useOverlays } from '@/store/overlays';
import { Button, IconButton } from './button';
import { KeyboardRoom, SCROLL_AROUND_KEYBOARD } from './keyboard-room';
import { Layer } from './layer';
import { MessageBar } from './message-bar';
import { Heading } from './text';

/** Scrolls the sheet to one of its views. */
export const RevealContext = createContext(() => {});

/**
 * A page over the screen with a close / title / save toolbar; it is open while it is mounted.
 * Sheets never nest. With `scrolls={false}` its child is a list that scrolls by itself.
 */
export function Sheet({ title, onClose, onSave, scrolls = true, children }) {
	const { t } = useWording();
	const { top, bottom } = useSafeAreaInsets();
	const isStill = useReduceMotion() || Platform.OS === 'web';
	const { isConcealed } = useConcealment();
	const [openedAt] = useState(Date.now);
	const scroller = useRef(null);
	const content = useRef(null);
	useEffect(() => registerSheet(), []);

	const reveal = (view) =>
		view.measureLayout(content.current, (_, y) =>
			scroller.current?.scrollTo({ y, animated: !isStill }),
		);

	// A Modal keeps Android's Back to itself, even from a question on top of it.
	function goBack() {
		if (isConcealed) return;
		const { question } = useOverlays.getState();
		if (question) question.answer(false);
		else onClose();
	}

	return (
		<Modal
			aria-label={isConcealed ? undefined : title}
			animationType={isStill ? 'none' : 'slide'}
			presentationStyle="pageSheet"
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={goBack}
		>
			<Layer isTopmost>
				{/* An iOS page sheet already starts below the status bar. */}
				<View
					className="flex-1"
					style={{ paddingTop: Platform.OS === 'ios' ? 0 : top, paddingBottom: bottom }}
				>
					<KeyboardRoom>
						<View className="flex-row flex-wrap items-center justify-between gap-x-1 border-b border-separator py-2 pl-1 pr-3">
							<IconButton icon="x" label={t('common.close')} onPress={onClose} />
							<Heading className="shrink grow basis-[6rem]">{title}</Heading>
							{onSave && <Button className="ml-auto" label={t('common.save')} onPress={onSave} />}
						</View>
						{scrolls ? (
							<ScrollView ref={scroller} {...SCROLL_AROUND_KEYBOARD}>
								<View ref={content} className="gap-5 p-4 pb-10">
									<RevealContext value={reveal}>{children}</RevealContext>
								</View>
							</ScrollView>
						) : (
							<View className="flex-1">{children}</View>
						)}
						<MessageBar since={openedAt} />
					</KeyboardRoom>
				</View>
			</Layer>
		</Modal>
	);
}
