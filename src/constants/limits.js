export const RATE_RANGE = { min: 0.5, max: 2, step: 0.1 };
export const TEXT_SCALE_RANGE = { min: 1, max: 4, step: 0.25 };

export const MAX_IMAGE_SIDE_PX = 2048;
export const MAX_IMAGE_SIZE_MB = 50;
export const MAX_IMAGE_SIZE_BYTES = MAX_IMAGE_SIZE_MB * 1024 * 1024;
export const MAX_SHARED_TEXT_LENGTH = 20000;

export const MAX_READ_COUNT = 500;
// One read must stay unstarred, so that the cap can evict it.
export const MAX_STAR_COUNT = MAX_READ_COUNT - 1;
export const MAX_PAGE_COUNT = 10;

export const MAX_CONTACT_COUNT = 5;
export const MAX_CONTACT_NAME_LENGTH = 40;

export const MIN_RECOGNITION_CONFIDENCE = 0.6;
