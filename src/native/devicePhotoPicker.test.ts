import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request, RESULTS } from 'react-native-permissions';

import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PICKED_RESPONSE = { assets: [{ uri: 'file:///cache/card.jpg', fileSize: 300_000 }] };

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  launchCamera.mockResolvedValue(PICKED_RESPONSE);
  launchImageLibrary.mockResolvedValue(PICKED_RESPONSE);
});

it('returns a library photo as a file that FormData can upload', async () => {
  const { photo } = await devicePhotoPicker.pickPhoto('library');

  expect(photo).toMatchObject({
    byteCount: 300_000,
    file: { uri: 'file:///cache/card.jpg', name: expect.any(String), type: expect.any(String) },
  });
});

it('limits both sides, because the picker ignores a single limit', async () => {
  await devicePhotoPicker.pickPhoto('library');

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600 }),
  );
});

it('reports a blocked camera on iOS without opening it', async () => {
  request.mockResolvedValue(RESULTS.BLOCKED);

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'permissionDenied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('opens the camera on iOS once it is allowed', async () => {
  request.mockResolvedValue(RESULTS.GRANTED);

  expect(await devicePhotoPicker.pickPhoto('camera')).toMatchObject({ status: 'picked' });
});

it('opens the camera on Android without a permission request', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await devicePhotoPicker.pickPhoto('camera')).toMatchObject({ status: 'picked' });
  expect(request).not.toHaveBeenCalled();
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'unreadable'],
])('converts the response %j to the status %s', async (response, expectedStatus) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await devicePhotoPicker.pickPhoto('library')).toEqual({ status: expectedStatus });
});
