export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Two phones' clocks may differ by this much without either being wrong. */
export const CLOCK_SKEW = 5 * MINUTE;
