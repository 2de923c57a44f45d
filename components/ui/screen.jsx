import { router, useIsFocused } from 'expo-router';
import { memo } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/hooks/useWording';
import { useOverlays } from '@/store/overlays';
import { IconButton } from './button';
import { Loading } from './empty-state';
import { KeyboardRoom, SCROLL_AROUND_KEYBOARD } from './keyboard-room';
import { MessageBar } from './message-bar';
import { Heading, Text } from './text';

// The bottom padding lets the last row scroll clear of the add button.
const CONTENT = 'gap-3 px-4 pb-24 pt-1';

const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

function ScreenMessages() {
	const isFocused = useIsFocused();
	const isCovered = useOverlays(({ openSheets }) => openSheets > 0);
	return isFocused && !isCovered && <MessageBar />;
}

/**
 * A route's frame: its heading, `actions` beside it, and the message bar. All but a tab get a back
 * button. Put a ScreenScroll or a ScreenList inside, then an AddButton if it has one.
 */
export function Screen({ title, subtitle, isTab = false, actions, children }) {
	const { t } = useWording();
	const { top, bottom } = useSafeAreaInsets();
	return (
		<View
			role="main"
			className="flex-1 bg-background"
			style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom }}
		>
			<View
				className={
					isTab
						? 'flex-row flex-wrap items-center justify-end pb-2 pl-4 pr-2 pt-3'
						: 'flex-row items-center px-1 py-1'
				}
			>
				{!isTab && <IconButton icon="chevron-left" label={t('common.back')} onPress={goBack} />}
				<View
					className={
						isTab
							? 'min-h-12 shrink grow basis-[8rem] justify-center'
							: 'min-h-12 flex-1 justify-center'
					}
				>
					<Heading level={1} variant={isTab ? 'title' : 'heading'}>
						{title}
					</Heading>
					{subtitle && (
						<Text variant="small" tone="muted">
							{subtitle}
						</Text>
					)}
				</View>
				{actions}
			</View>
			<KeyboardRoom>{children}</KeyboardRoom>
			<ScreenMessages />
		</View>
	);
}

export function ScreenScroll(props) {
	return <ScrollView contentContainerClassName={CONTENT} {...SCROLL_AROUND_KEYBOARD} {...props} />;
}

const idOf = (item) => item.id;

// A list draws its rows in batches, and would draw those that it has again with each.
const Item = memo(function Item({ render, item, index }) {
	return render({ item, index });
});

/** A virtualised list. While `data` is null it shows that it is loading, and never `empty`. */
export function ScreenList({ data, header, footer, empty, renderItem, ...props }) {
	return (
		<FlatList
			data={data}
			keyExtractor={idOf}
			renderItem={({ item, index }) => <Item render={renderItem} item={item} index={index} />}
			initialNumToRender={8}
			maxToRenderPerBatch={6}
			windowSize={3}
			ListHeaderComponent={header && <View className="gap-3">{header}</View>}
			ListFooterComponent={footer && <View className="gap-3">{footer}</View>}
			ListEmptyComponent={data ? empty : <Loading />}
			contentContainerClassName={CONTENT}
			{...SCROLL_AROUND_KEYBOARD}
			{...props}
		/>
	);
}
