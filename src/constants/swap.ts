export const MAX_ITEM_LENGTH = 60;
export const MAX_SWAP_TEXT_LENGTH = 500;
export const MAX_LISTING_PHOTO_COUNT = 4;
export const MAX_SEARCH_LENGTH = 40;
