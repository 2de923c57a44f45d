export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A browser's dates follow its zone by themselves. */
export async function adoptDeviceZone() {}
