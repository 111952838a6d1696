export const MAX_NAME_LENGTH = 60;
export const MAX_TEXT_LENGTH = 1000;
export const MAX_INITIALS_LENGTH = 10;

export const MAX_MACHINE_COUNT = 50;
export const MAX_SHIFT_COUNT = 6;
export const MAX_BREAK_COUNT = 6;
export const MAX_ACTIVE_REASON_COUNT = 50;
export const MAX_ACTIVE_PRODUCT_COUNT = 200;
export const MAX_PHOTO_COUNT = 5;

export const MAX_PIECE_COUNT = 1_000_000;
export const MIN_CYCLE_SEC = 0.001;
export const MAX_CYCLE_SEC = 1_000_000;
export const MAX_BREAKDOWN_DAY_COUNT = 31;
export const MAX_BREAKDOWN_MIN = MAX_BREAKDOWN_DAY_COUNT * 24 * 60;

// A closure and a correction each rewrite their days in one transaction, which has to fit in memory.
export const MAX_CLOSURE_DAY_COUNT = 92;
export const MAX_CORRECTION_DAY_COUNT = 731;

/** Number of past days that are generated after the app was closed. */
export const MAX_BACKFILL_DAY_COUNT = 31;
/** Number of production days, the current one included, whose due intervals the card counts. */
export const RECENT_DAY_COUNT = 7;
