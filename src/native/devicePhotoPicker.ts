import { Linking, Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import {
  PHOTO_COMPRESSION,
  type PhotoPicker,
  type PhotoResult,
} from '../shared/services/PhotoPicker';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: PHOTO_COMPRESSION.maxSidePixels,
  maxHeight: PHOTO_COMPRESSION.maxSidePixels,
  quality: PHOTO_COMPRESSION.jpegQuality,
  // Converts HEIC, which the server does not decode.
  assetRepresentationMode: 'compatible',
};

export const devicePhotoPicker: PhotoPicker = {
  pickPhoto: async (source) =>
    source === 'camera' ? takePhoto() : convertResponse(await launchImageLibrary(PICKER_OPTIONS)),
  openSettings: () => Linking.openSettings(),
};

async function takePhoto(): Promise<PhotoResult> {
  // On iOS the picker shows a black preview instead of reporting a denial. On Android it delegates
  // to the camera app, which needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission !== RESULTS.GRANTED) {
      return {
        status: permission === RESULTS.UNAVAILABLE ? 'cameraUnavailable' : 'permissionDenied',
      };
    }
  }
  return convertResponse(await launchCamera(PICKER_OPTIONS));
}

function convertResponse({ didCancel, errorCode, assets }: ImagePickerResponse): PhotoResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'permissionDenied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'cameraUnavailable' };
  }
  const { uri, fileSize = 0 } = assets?.[0] ?? {};
  if (!uri) {
    return { status: 'unreadable' };
  }
  // The picker's media type and extension can be wrong; the server detects the format by content.
  const file = { uri, name: 'photo', type: 'application/octet-stream' };
  return { status: 'picked', photo: { uri, byteCount: fileSize, file } };
}
