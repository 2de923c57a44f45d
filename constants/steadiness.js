export const MODES = ['hold', 'spiral'];
export const HANDS = ['left', 'right'];

/** The side of the square pad in points. It is the same on every phone, so that scores compare. */
export const PAD_SIZE = 288;

export const SAMPLE_EVERY_MS = 1000 / 30;

/** A hold ends by itself after this long, and so does a spiral that is never let go. */
export const LONGEST_MS = { hold: 10_000, spiral: 120_000 };
