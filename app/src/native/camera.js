import { launchCamera } from 'react-native-image-picker';
import { PermissionDeniedError } from '../utils/PermissionDeniedError';
import { createPhotoName } from './photoName';

// Enough for an A4 page at 250 dpi, and small enough to upload on a weak signal.
const MAX_SIDE_PIXELS = 3000;

export const camera = {
  takePhoto: async () => {
    const result = await launchCamera({
      mediaType: 'photo',
      quality: 0.8,
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      presentationStyle: 'fullScreen',
    });
    if (result.didCancel) return null;
    if (result.errorCode === 'permission') throw new PermissionDeniedError('camera');
    if (result.errorCode) throw new Error(`launchCamera failed with errorCode=${result.errorCode}`, { cause: result.errorMessage });
    const [{ uri, fileSize }] = result.assets;
    // The library's own name is a UUID, and its type on iOS is the unregistered "image/jpg".
    return { uri, name: createPhotoName(), mime: 'image/jpeg', sizeBytes: fileSize };
  },
};
