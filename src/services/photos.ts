import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

export interface PickedPhoto {
  /** A temporary copy. */
  uri: string;
  /** Lower-case letters and digits, without a dot. */
  extension: string;
}

export interface PhotosService {
  /** Opens the system's photo picker, which needs no permission. Empty when cancelled. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Resolves to the URI of a temporary JPEG. Rejects when `uri` cannot be decoded. */
  createThumbnail(uri: string): Promise<string>;
}

const THUMBNAIL_WIDTH_PX = 480;
const THUMBNAIL_QUALITY = 0.8;

export function createDevicePhotos(): PhotosService {
  return {
    async pickPhotos(maxCount) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
        // JPEG instead of HEIC, so that a backup's photos open on every phone.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      });
      return (assets ?? []).map(({ uri, mimeType }) => ({
        uri,
        extension: mimeType?.match(/^image\/([a-z0-9]{1,5})$/)?.[1] ?? 'jpeg',
      }));
    },

    async createThumbnail(uri) {
      const context = ImageManipulator.manipulate(uri).resize({ width: THUMBNAIL_WIDTH_PX });
      try {
        const image = await context.renderAsync();
        const thumbnail = await image.saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY });
        image.release();
        return thumbnail.uri;
      } finally {
        context.release();
      }
    },
  };
}
