import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type CameraPermissionResponse,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { createPhotoPicker } from '@/services/device/devicePhotoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO_URI = 'file:///cache/ImagePicker/photo.heic';
const JPEG_URI = 'file:///cache/ImageManipulator/photo.jpg';

const deleteFile = jest.fn();
const photoPicker = createPhotoPicker(deleteFile);

beforeEach(() => jest.clearAllMocks());

describe('pickPhoto', () => {
  function setCameraPermission(granted: boolean) {
    jest
      .mocked(requestCameraPermissionsAsync)
      .mockResolvedValue({ granted } as CameraPermissionResponse);
  }

  beforeEach(() => setCameraPermission(true));

  describe.each([
    ['camera', jest.mocked(launchCameraAsync)],
    ['library', jest.mocked(launchImageLibraryAsync)],
  ] as const)('from the %s', (source, launchPicker) => {
    it('returns the URI of a still image', async () => {
      const assets = [{ uri: PHOTO_URI, width: 1, height: 1 }];
      launchPicker.mockResolvedValueOnce({ canceled: false, assets });
      expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'picked', uri: PHOTO_URI });
      expect(launchPicker).toHaveBeenCalledWith({ mediaTypes: ['images'] });
    });

    it('reports a cancellation', async () => {
      launchPicker.mockResolvedValueOnce({ canceled: true, assets: null });
      expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'cancelled' });
    });

    it('reports an empty selection as a cancellation', async () => {
      launchPicker.mockResolvedValueOnce({ canceled: false, assets: [] });
      expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'cancelled' });
    });

    it('rejects when the picker fails', async () => {
      launchPicker.mockRejectedValueOnce(new Error('Failed to read picked image'));
      await expect(photoPicker.pickPhoto(source)).rejects.toThrow('Failed to read');
    });
  });

  it('does not open the camera without permission', async () => {
    setCameraPermission(false);
    expect(await photoPicker.pickPhoto('camera')).toEqual({ status: 'cameraDenied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('requests no permission for the library', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    await photoPicker.pickPhoto('library');
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('encodePhoto', () => {
  /** Follows ImageResizeTransformer.swift. The base64 text names the saved format and size. */
  function mockPhoto(width: number, height: number) {
    let size = { width, height };
    const context = {
      resize(target: { width?: number; height?: number }) {
        size = {
          width: target.width ?? (target.height! * width) / height,
          height: target.height ?? (target.width! * height) / width,
        };
      },
      renderAsync: jest.fn(async () => {
        const sizeText = `${size.width}x${size.height}`;
        return {
          ...size,
          release: jest.fn(),
          saveAsync: async (options: { format: string; base64: boolean }) => ({
            uri: JPEG_URI,
            base64: options.base64 ? `${options.format} ${sizeText}` : null,
          }),
        };
      }),
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
    return context;
  }

  it.each([
    [4032, 3024, '1600x1200'],
    [3024, 4032, '1200x1600'],
    [1601, 1601, '1600x1600'],
  ])('scales a photo of %i by %i pixels to %s', async (width, height, expectedSize) => {
    mockPhoto(width, height);
    expect(await photoPicker.encodePhoto(PHOTO_URI)).toBe(`jpeg ${expectedSize}`);
  });

  it('re-encodes a small photo at its own size, so that it loses its EXIF data too', async () => {
    mockPhoto(800, 600);
    expect(await photoPicker.encodePhoto(PHOTO_URI)).toBe('jpeg 800x600');
  });

  it('deletes the picked copy and the encoded file', async () => {
    mockPhoto(800, 600);
    await photoPicker.encodePhoto(PHOTO_URI);
    expect(deleteFile.mock.calls).toEqual([[PHOTO_URI], [JPEG_URI]]);
  });

  it('deletes the picked copy when it cannot be decoded', async () => {
    mockPhoto(800, 600).renderAsync.mockRejectedValue(new Error('Corrupted image data'));
    await expect(photoPicker.encodePhoto(PHOTO_URI)).rejects.toThrow('Corrupted');
    expect(deleteFile.mock.calls).toEqual([[PHOTO_URI]]);
  });
});

it('opens the system settings for the camera permission', async () => {
  await photoPicker.openPermissionSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
