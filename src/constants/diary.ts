export const FREE_ENTRY_LIMIT = 20;
export const FREE_PHOTO_ENTRY_LIMIT = 3;

export const MAX_SEAT_LENGTH = 40;
export const MAX_SPEND_TWD = 9_999_999;
export const MAX_COMPANION_COUNT = 10;
export const MAX_COMPANION_LENGTH = 20;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PHOTO_COUNT = 9;
