export const MAX_TRIP_DAYS = 366;
export const MAX_TRIP_ROWS = 2000;
export const MAX_TEXT_LENGTH = 300;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_COMPANION_COUNT = 99;
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
