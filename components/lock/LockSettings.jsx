import { SwitchField } from '@/components/ui/switch-field';
import { useProfile } from '@/hooks/useProfile';
import { useWording } from '@/hooks/useWording';
import { CAN_LOCK } from '@/services/lock';
import { setAppLock } from '@/store/lock';

export function LockSettings() {
	const { t } = useWording();
	const { appLock } = useProfile();
	return (
		CAN_LOCK && (
			<SwitchField
				label={t('lock.setting')}
				hint={t('lock.settingHint')}
				value={appLock}
				onChange={setAppLock}
			/>
		)
	);
}
