import '@/global.css';

import { AppLock } from '@/components/lock/AppLock';
import { AppShell } from '@/components/shell/AppShell';
import { AppStack } from '@/components/shell/AppStack';
import { RecordsGate } from '@/components/shell/RecordsGate';

export default function RootLayout() {
	return (
		<AppShell>
			<AppLock>
				<RecordsGate>
					<AppStack />
				</RecordsGate>
			</AppLock>
		</AppShell>
	);
}
