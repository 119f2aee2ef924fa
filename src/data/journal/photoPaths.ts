import { type FilePath, MEGABYTE } from '../fileStore';

export const PHOTO_DIRECTORY: FilePath = 'documents/photos';
/** In the cache, because a missing thumbnail is rebuilt from its photo. */
export const THUMBNAIL_DIRECTORY: FilePath = 'cache/thumbnails';

export const MAX_PHOTO_BYTES = 100 * MEGABYTE;
/** An id and an extension. It admits no path separator. */
export const PHOTO_NAME_PATTERN = /^[\w-]{1,64}\.[a-z0-9]{1,5}$/;

export function getPhotoPath(photoName: string): FilePath {
  return `${PHOTO_DIRECTORY}/${photoName}`;
}

export function getThumbnailPath(photoName: string): FilePath {
  return `${THUMBNAIL_DIRECTORY}/${photoName}.jpeg`;
}
