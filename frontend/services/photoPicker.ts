export type PhotoSource = 'camera' | 'library';

type PhotoResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'cameraDenied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
  /** Returns the photo as a base64 JPEG of at most 1600 px on its longest side, without EXIF. */
  encodePhoto(uri: string): Promise<string>;
  /** Opens the system settings, where the user can allow the camera. */
  openPermissionSettings(): Promise<void>;
}
