import {type Asset, launchImageLibrary} from 'react-native-image-picker';
import {DeviceError} from '../services/DeviceError';
import type {PhotoPicker, SourcePhoto} from '../services/imaging';
import {deleteIfPresent, toAbsolutePath} from './files';

function toSourcePhoto({uri, fileName, width = 0, height = 0, fileSize = 0}: Asset): SourcePhoto {
  if (!uri) {
    throw new DeviceError('unsupported_image', `the asset with fileName ${fileName} has no uri`);
  }
  // Android reports -1 for the size of an image whose header it cannot read.
  return {uri, width: Math.max(width, 0), height: Math.max(height, 0), byteCount: fileSize};
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      // Any other mode converts HEIC to JPEG, which Android does at full size.
      assetRepresentationMode: 'current',
    });
    if (errorCode) {
      throw new DeviceError(
        errorCode === 'permission' ? 'library_permission_denied' : 'unsupported_image',
        `the picker failed with errorCode ${errorCode} and errorMessage ${errorMessage}`,
      );
    }
    const photos = assets.map(toSourcePhoto);
    // Android's document picker, the fallback for the photo picker, ignores `selectionLimit`.
    await Promise.all(photos.slice(maxCount).map(({uri}) => deleteIfPresent(toAbsolutePath(uri))));
    return photos.slice(0, maxCount);
  },
};
