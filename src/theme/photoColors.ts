/** Multiplied with a photo in night vision. It has no blue, so none of the photo's blue remains. */
export const PHOTO_TINT = '#E03000';
/** Behind a full-screen photo, in both themes. */
export const PHOTO_BACKDROP = '#000000';
