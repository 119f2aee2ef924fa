import type { PhotosService } from '@/services/photos';

import { createDataUri } from './files';

export function createFakePhotos(): PhotosService {
  return {
    pickPhotos: jest.fn(async () => []),
    createThumbnail: jest.fn(async () => createDataUri(Uint8Array.of(0xff, 0xd8))),
  };
}
