import { PHOTO_COMPRESSION, type PhotoPicker } from '../../src/shared/services/PhotoPicker';

/** Both sources open the file chooser. Blocking the camera for this site simulates a denial. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && (await isCameraBlocked())) {
      return { status: 'permissionDenied' };
    }
    const original = await chooseFile();
    if (!original) {
      return { status: 'cancelled' };
    }
    const file = await compressImage(original);
    return {
      status: 'picked',
      photo: { uri: URL.createObjectURL(file), byteCount: file.size, file },
    };
  },

  async openSettings() {
    alert('A phone opens its settings here. In a browser, allow the camera in the site settings.');
  },
};

async function isCameraBlocked(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function compressImage(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    PHOTO_COMPRESSION.maxSidePixels / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  // A PNG stays a PNG, as it does on a phone.
  const type = file.type === 'image/png' ? file.type : 'image/jpeg';
  return canvas.convertToBlob({ type, quality: PHOTO_COMPRESSION.jpegQuality });
}
