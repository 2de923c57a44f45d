import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardRoom } from '@/components/ui/keyboard-room';
import { MessageBar } from '@/components/ui/message-bar';
import { ScreenScroll } from '@/components/ui/screen';
import { Heading } from '@/components/ui/text';

/** A page that stands in place of the routes. `footer` stays in view below what scrolls. */
export function PlainPage({ title, footer, children }) {
	const { top, bottom } = useSafeAreaInsets();
	return (
		<View role="main" className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
			<KeyboardRoom>
				<ScreenScroll contentContainerClassName="gap-5 p-4 pt-8">
					<Heading level={1} variant="title">
						{title}
					</Heading>
					{children}
				</ScreenScroll>
				{footer && <View className="gap-2 border-t border-separator p-4">{footer}</View>}
			</KeyboardRoom>
			<MessageBar />
		</View>
	);
}
