export const MAX_TEXT_LENGTH = 2000;
export const MIN_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 60;
/** Applies to group names and event titles. */
export const MAX_TITLE_LENGTH = 100;

export const MAX_FILE_SIZE_BYTES = 100_000_000;
export const MAX_RECORDING_DURATION_SECONDS = 180;

export const MAX_MEMBER_COUNT = 50_000;
export const MAX_ROLE_TITLE_LENGTH = 30;
export const MAX_GROUPS_PER_MEMBER = 200;
export const MAX_BULK_MEMBER_COUNT = 200;

/**
 * Firestore accepts 30 values, but only 100 filters and sort orders once each value has its own copy
 * of the other filters. 24 values leave room for three other filters and four sort orders.
 */
export const MAX_IN_FILTER_SIZE = 24;
