/** A second tap within this is the same one, bounced by a cold finger. */
export const DOUBLE_TAP_MS = 500;
