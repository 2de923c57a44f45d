import * as AlertDialog from '@rn-primitives/alert-dialog';
import { ScrollView, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { Button } from './button';
import { Text } from './text';

export default function ConfirmDialog({ question, hostName, container }) {
	const { t } = useWording();
	const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
	return (
		<AlertDialog.Root open onOpenChange={() => answer(false)}>
			<AlertDialog.Portal hostName={hostName} container={container}>
				<AlertDialog.Overlay className="absolute inset-0 items-center justify-center bg-scrim p-4 web:fixed">
					<AlertDialog.Content className="max-h-full w-full max-w-[400px] rounded-lg bg-card">
						<ScrollView contentContainerClassName="gap-2 p-5">
							<AlertDialog.Title className="text-lg font-semibold text-foreground">
								{title}
							</AlertDialog.Title>
							<AlertDialog.Description asChild>
								<Text tone="muted">{message}</Text>
							</AlertDialog.Description>
							<View className="mt-3 gap-3">
								<Button
									variant={destructive ? 'destructive' : 'primary'}
									ignoresEcho
									label={confirmLabel}
									onPress={() => answer(true)}
								/>
								<Button
									variant="outline"
									label={cancelLabel ?? t('common.cancel')}
									onPress={() => answer(false)}
								/>
							</View>
						</ScrollView>
					</AlertDialog.Content>
				</AlertDialog.Overlay>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}
