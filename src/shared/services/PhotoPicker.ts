/** At this size an A4 certificate is legible, and a 12-megapixel photo is well under 2 MB. */
export const PHOTO_COMPRESSION = { maxSidePixels: 1600, jpegQuality: 0.8 } as const;

export type PhotoSource = 'camera' | 'library';

export type Photo = {
  /** Source of an `Image` that previews the photo. */
  uri: string;
  byteCount: number;
  /** The value that the platform's `FormData` uploads as a file. */
  file: Blob | { uri: string; name: string; type: string };
};

export type PhotoFailure = 'permissionDenied' | 'cameraUnavailable' | 'unreadable';

export type PhotoResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' | PhotoFailure };

export type PhotoPicker = {
  /** Returns one photo, reduced according to `PHOTO_COMPRESSION`. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** Opens the system settings in which the user can grant a denied permission. */
  openSettings: () => Promise<void>;
};
