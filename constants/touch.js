/** A second tap within this time is taken for a tremor's echo of the first. */
export const DOUBLE_TAP_MS = 600;
