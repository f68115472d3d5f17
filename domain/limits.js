const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

// Text lengths are in UTF-16 code units, which both text inputs and security rules count.
export const MAX_NAME_LENGTH = 80;
export const MAX_QUADRANT_NAME_LENGTH = 24;
export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 20_000;
export const MAX_COMMENT_LENGTH = 4_000;
export const MAX_TAG_LENGTH = 40;
export const MAX_FILTER_QUERY_LENGTH = 10_000;

export const MAX_TAG_COUNT = 30;
export const MAX_CHECKLIST_ITEM_COUNT = 200;

export const MAX_BATCH_CHANGE_COUNT = 100;

/** The lead times that a user can select, in ascending order. */
export const REMINDER_LEAD_HOURS = [1, 24, 48];

export const MAX_FILE_BYTES = 100 * MEGABYTE;

export const PLAN_LIMITS = {
  free: { memberCount: 5, storageBytes: GIGABYTE },
  pro: { memberCount: 100, storageBytes: 100 * GIGABYTE },
};

/** How long soft-deleted documents and move tombstones are kept. */
export const RETENTION_DAYS = 30;
export const RETENTION_MS = RETENTION_DAYS * 24 * 60 * 60 * 1000;
