import { useEffect } from 'react';
import { View } from 'react-native';

import { announceLiveText } from '@/services/screenReader';
import { Icon } from './icon';
import { Text } from './text';

export function ErrorText({ children }) {
	useEffect(() => {
		announceLiveText(children);
	}, [children]);
	return (
		<View accessible role="alert" className="flex-row items-center gap-1.5">
			<Icon name="alert-circle" tone="destructive" size={18} />
			<Text variant="label" tone="destructive" className="flex-1">
				{children}
			</Text>
		</View>
	);
}

/** The label above an input, and its hint and error below. */
export function Field({ label, hideLabel, hint, error, children }) {
	return (
		<View className="gap-1.5">
			{!hideLabel && (
				<Text variant="label" tone="muted">
					{label}
				</Text>
			)}
			{children}
			{hint && (
				<Text variant="small" tone="muted">
					{hint}
				</Text>
			)}
			{error && <ErrorText>{error}</ErrorText>}
		</View>
	);
}
