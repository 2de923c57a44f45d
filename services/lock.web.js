// A browser cannot check who is using it, so the lock is never on and nothing else is called.
export const CAN_LOCK = false;
export const askForOwner = null;
export const hideFromAppSwitcher = null;
