// Decimal units, as the iOS and Android file managers display them.
export const KILOBYTE = 1000;
export const MEGABYTE = 1000 * KILOBYTE;

/** Binary, so that a file shown as 200 MB in either convention is accepted. */
export const MAX_INPUT_BYTES = 200 * 1024 * 1024;

export const MAX_PAGE_COUNT = 20_000;

/** A Job with more input than this closes the open documents first. */
export const LARGE_JOB_BYTES = 50 * MEGABYTE;

/** The largest canvas that iOS allocates. */
export const MAX_CANVAS_PIXELS = 16_777_216;

/** The largest page image that is sent to a screen. */
export const MAX_PAGE_IMAGE_PIXELS = 5_242_880;
