import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import type { PhotoPicker } from '../photoPicker';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

export const devicePhotoPicker: PhotoPicker = {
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
    // The rendered image is upright, so its sides are right whatever the EXIF orientation was.
    let image = await ImageManipulator.manipulate(uri).renderAsync();
    if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
      const size =
        image.width >= image.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS };
      image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    }
    // Saving encodes the pixels anew, which drops EXIF and with it the GPS position.
    const { base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error('ImageRef.saveAsync returned no base64 data');
    return base64;
  },

  openPermissionSettings: () => Linking.openSettings(),
};
