import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPicker } from '../photoPicker';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Encodes the pixels anew, which drops the photo's EXIF data and with it the GPS position. */
async function saveScaledJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered image is upright, so its sides are right whatever the EXIF orientation was.
  const original = await context.renderAsync();
  const { width, height } = original;
  // A decoded 48-megapixel photo holds 190 MB until it is released or garbage-collected.
  original.release();
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
}

/** `deleteFile` removes the copies that the picker and the encoder write to the cache directory. */
export function createPhotoPicker(deleteFile?: (uri: string) => void): PhotoPicker {
  return {
    async pickPhoto(source) {
      // The library picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'cameraDenied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const { assets } = await launchPicker({ mediaTypes: ['images'] });
      const uri = assets?.[0]?.uri;
      return uri ? { status: 'picked', uri } : { status: 'cancelled' };
    },

    async encodePhoto(uri) {
      const jpeg = await saveScaledJpeg(uri).finally(() => deleteFile?.(uri));
      deleteFile?.(jpeg.uri);
      if (!jpeg.base64) throw new Error('ImageRef.saveAsync returned no base64 data');
      return jpeg.base64;
    },

    openPermissionSettings: () => Linking.openSettings(),
  };
}
