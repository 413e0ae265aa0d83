import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {PermissionsAndroid, Platform} from 'react-native';
import {CachesDirectoryPath} from 'react-native-fs';
import {v4 as createUuid} from 'uuid';
import {DeviceError} from '../services/DeviceError';
import type {Gallery} from '../services/system';
import {copyWithDisplayName, deleteIfPresent, throwWriteError} from './files';
import {getNativeErrorCode} from './getNativeErrorCode';

/** From this API level, Android saves through MediaStore, which needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

/** camera-roll reads the saved photo back from MediaStore. One prompt grants both permissions. */
async function requireStoragePermissions(): Promise<void> {
  const statusByPermission = await PermissionsAndroid.requestMultiple([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
  if (Object.values(statusByPermission).some(status => status !== 'granted')) {
    throw new DeviceError(
      'gallery_permission_denied',
      `the storage permissions have statuses ${JSON.stringify(statusByPermission)}`,
    );
  }
}

export const gallery: Gallery = {
  async saveImage(jpegUri) {
    if (Platform.OS === 'android' && Platform.Version < SCOPED_STORAGE_API_LEVEL) {
      await requireStoragePermissions();
    }
    const temporaryDirectory = `${CachesDirectoryPath}/${createUuid()}`;
    try {
      const copyUri = await copyWithDisplayName(jpegUri, temporaryDirectory);
      await CameraRoll.saveAsset(copyUri, {type: 'photo'});
    } catch (error) {
      const code = getNativeErrorCode(error);
      if (code === 'E_PHOTO_LIBRARY_AUTH_DENIED' || code === 'E_PHOTO_LIBRARY_AUTH_RESTRICTED') {
        throw new DeviceError('gallery_permission_denied', `saveAsset failed with code ${code}`);
      }
      await throwWriteError(error);
    } finally {
      await deleteIfPresent(temporaryDirectory);
    }
  },
};
