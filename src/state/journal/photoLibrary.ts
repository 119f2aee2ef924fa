import { EXPORT_DIRECTORY } from '@/data/backup/exportArchive';
import { IMPORT_DIRECTORY } from '@/data/backup/importArchive';
import type { Database } from '@/data/database';
import { discardFiles, emptyDirectory, type FilePath, listPaths } from '@/data/fileStore';
import {
  getPhotoPath,
  getThumbnailPath,
  MAX_PHOTO_BYTES,
  PHOTO_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from '@/data/journal/photoPaths';
import { readPhotoNames } from '@/data/journal/records';
import { createTaskQueue, type TaskQueue } from '@/domain/taskQueue';
import type { PickedPhoto } from '@/services/photos';
import type { Services } from '@/services/services';

export class OversizedPhotoError extends Error {}

/** The journal's photo files. A file is written before a record names it, and deleted after none does. */
export interface PhotoLibrary {
  /** Runs `task` while no other photo is added or deleted. */
  runExclusively: TaskQueue;
  /** Moves `photo` into the app's directory and returns its name. A rejection leaves no file. */
  addPhoto(photo: PickedPhoto): Promise<string>;
  /** Queues the deletion of those of `names` that no entry or draft refers to. */
  releasePhotos(names: string[]): void;
  /** Null when the file is missing. */
  getPhotoUri(name: string): Promise<string | null>;
  /** Builds the thumbnail if necessary. Null when the photo is missing. */
  getThumbnailUri(name: string): Promise<string | null>;
}

/** Opens the library, and queues the removal of the files that an interrupted operation left. */
export function openPhotoLibrary(
  database: Database,
  { files, photos, system }: Pick<Services, 'files' | 'photos' | 'system'>,
): PhotoLibrary {
  const runExclusively = createTaskQueue();
  // A decoded photo takes tens of megabytes, so thumbnails are built one at a time.
  const enqueueThumbnail = createTaskQueue();
  const getPhotoFilePaths = (name: string): FilePath[] => [getPhotoPath(name), getThumbnailPath(name)];

  function queueCleanup(listCandidates: () => Promise<FilePath[]>): void {
    runExclusively(async () => {
      const candidates = await listCandidates();
      if (candidates.length === 0) return;
      const referencedPaths = new Set([...(await readPhotoNames(database))].flatMap(getPhotoFilePaths));
      await discardFiles(
        files,
        candidates.filter((path) => !referencedPaths.has(path)),
      );
      // A failed cleanup loses nothing, and the next start repeats it.
    }).catch(() => undefined);
  }

  async function findUri(path: FilePath): Promise<string | null> {
    return (await files.getSize(path)) === null ? null : files.getUri(path);
  }

  function writeThumbnail(name: string, photoUri: string): Promise<void> {
    return enqueueThumbnail(async () =>
      files.importFile(await photos.createThumbnail(photoUri), getThumbnailPath(name)),
    );
  }

  queueCleanup(async () => {
    await emptyDirectory(files, IMPORT_DIRECTORY);
    await emptyDirectory(files, EXPORT_DIRECTORY);
    return [...(await listPaths(files, PHOTO_DIRECTORY)), ...(await listPaths(files, THUMBNAIL_DIRECTORY))];
  });

  return {
    runExclusively,
    releasePhotos: (names) => queueCleanup(async () => names.flatMap(getPhotoFilePaths)),
    getPhotoUri: (name) => findUri(getPhotoPath(name)),

    addPhoto: ({ uri, extension }) =>
      runExclusively(async () => {
        const name = `${system.createId()}.${extension}`;
        const path = getPhotoPath(name);
        try {
          await files.importFile(uri, path);
          const size = (await files.getSize(path)) ?? 0;
          if (size > MAX_PHOTO_BYTES)
            throw new OversizedPhotoError(`size ${size} exceeds ${MAX_PHOTO_BYTES}`);
          // This also rejects a file that is not an image.
          await writeThumbnail(name, await files.getUri(path));
          return name;
        } catch (error) {
          await discardFiles(files, getPhotoFilePaths(name));
          throw error;
        }
      }),

    async getThumbnailUri(name) {
      const photoUri = await findUri(getPhotoPath(name));
      if (photoUri === null) return null;
      const thumbnailUri = await findUri(getThumbnailPath(name));
      if (thumbnailUri !== null) return thumbnailUri;
      // On a full disk the photo itself serves as its thumbnail.
      return writeThumbnail(name, photoUri).then(
        () => files.getUri(getThumbnailPath(name)),
        () => photoUri,
      );
    },
  };
}
