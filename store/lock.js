import { t } from 'i18next';
import { create } from 'zustand';

import { MINUTE_MS } from '@/lib/days';
import {
	isInForeground,
	onBackground,
	onForeground,
	onLeavingForeground,
} from '@/services/appState';
import { askForOwner, CAN_LOCK, hideFromAppSwitcher } from '@/services/lock';
import { muteAnnouncements } from '@/services/screenReader';
import { isAwayForDialog } from '@/services/systemDialog';
import { useData } from './data';
import { showMessage } from './messages';
import { selectProfile, updateProfile } from './profile';

// Picking or sharing a file is part of using the app, unless it takes longer than this.
const ERRAND_MS = 2 * MINUTE_MS;

const AT_LAUNCH = { isLocked: true, isAway: false, wasRefused: false };

/** It counts only while `selectLockIsOn`. `isAway` covers the app switcher and system dialogs. */
export const useLock = create(() => AT_LAUNCH);

/** When the app went to the background, and whether a dialog of its own took it there. */
let absence = null;

/** When the setting cannot be read, it is taken to be on: the owner can always pass the check. */
export function selectLockIsOn(state) {
	if (!CAN_LOCK) return false;
	const isProfileLost =
		state.status === 'failed' || state.damage.some(({ collection }) => collection === 'profile');
	return selectProfile(state)?.appLock ?? isProfileLost;
}

async function checkOwner() {
	const outcome = await askForOwner(t('lock.prompt'));
	if (outcome !== 'refused') {
		// However long the passcode took, coming back from it must not lock the app again.
		absence = null;
		useLock.setState({ isLocked: false, wasRefused: false });
	}
	return outcome;
}

/** Opens the app for its owner. With no screen lock on the phone, there is nobody to ask. */
export async function unlock() {
	const outcome = await checkOwner().catch(() => 'refused');
	if (outcome === 'refused') useLock.setState({ wasRefused: true });
	if (outcome === 'noScreenLock' && selectProfile(useData.getState())) {
		showMessage(t('lock.screenLockRemoved'), { isError: true });
	}
}

/** It turns on only once the owner has shown that they can open it. */
export async function setAppLock(isOn) {
	const outcome = isOn ? await checkOwner() : 'passed';
	if (outcome === 'passed') await updateProfile({ appLock: isOn });
	else showMessage(t(`lock.notTurnedOn.${outcome}`), { isError: true });
}

function lockAndAsk() {
	useLock.setState({ isLocked: true, wasRefused: false });
	unlock();
}

function leave() {
	absence = { since: Date.now(), isErrand: isAwayForDialog() };
	if (!absence.isErrand) useLock.setState({ isLocked: true });
}

function comeBack() {
	const isExcused = absence?.isErrand && Math.abs(Date.now() - absence.since) < ERRAND_MS;
	if (absence && !isExcused) lockAndAsk();
	absence = null;
	useLock.setState({ isAway: false });
}

/** Guards the app until the returned function is called. */
export function guardApp() {
	const muteIfLocked = ({ isLocked }) => muteAnnouncements(isLocked);
	muteIfLocked(useLock.getState());
	const stops = [
		hideFromAppSwitcher(),
		useLock.subscribe(muteIfLocked),
		onLeavingForeground(() => useLock.setState({ isAway: true })),
		onBackground(leave),
		onForeground(comeBack),
	];
	absence = null;
	if (useLock.getState().isLocked) {
		if (isInForeground()) unlock();
		else leave();
	}
	return () => {
		stops.forEach((stop) => stop());
		muteAnnouncements(false);
		useLock.setState({ isAway: false });
	};
}

/** The lock is off, so turning it on later must not shut out whoever is already in. */
export const leaveUnlocked = () => useLock.setState({ isLocked: false });

export const resetLock = () => useLock.setState(AT_LAUNCH);
