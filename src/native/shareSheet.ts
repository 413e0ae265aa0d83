import {CachesDirectoryPath} from 'react-native-fs';
import Share from 'react-native-share';
import type {ShareSheet} from '../services/system';
import {copyWithDisplayName, deleteIfPresent, throwWriteError} from './files';

/**
 * Android shares only from the cache directory, and the receiving app reads the files after
 * `Share.open` resolves. The copies therefore stay until the next call.
 */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

export const shareSheet: ShareSheet = {
  async shareImages(jpegUris) {
    await deleteIfPresent(SHARE_DIRECTORY);
    const urls = await Promise.all(
      jpegUris.map((uri, index) =>
        copyWithDisplayName(uri, SHARE_DIRECTORY, index === 0 ? '' : `-${index + 1}`),
      ),
    ).catch(throwWriteError);
    // On Android, `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    const files = urls.length === 1 ? {url: urls[0]} : {urls};
    await Share.open({...files, type: 'image/jpeg', failOnCancel: false});
  },
};
