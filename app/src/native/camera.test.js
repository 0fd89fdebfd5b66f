import { launchCamera } from 'react-native-image-picker';
import { PermissionDeniedError } from '../utils/PermissionDeniedError';
import { camera } from './camera';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.useFakeTimers({ now: new Date('2027-01-11T05:00:00Z') });

it('names a photo after the time it was taken', async () => {
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///tmp/1.jpg', fileName: '1.jpg', type: 'image/jpg', fileSize: 900 }] });

  await expect(camera.takePhoto()).resolves.toEqual({
    uri: 'file:///tmp/1.jpg',
    name: 'Photo 2027-01-11 10.30.00.jpg',
    mime: 'image/jpeg',
    sizeBytes: 900,
  });
});

it('returns null when cancelled', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await expect(camera.takePhoto()).resolves.toBeNull();
});

it.each([
  ['permission', PermissionDeniedError],
  ['camera_unavailable', 'errorCode=camera_unavailable'],
])('rejects on the error code %s', async (errorCode, expectedError) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(camera.takePhoto()).rejects.toThrow(expectedError);
});
