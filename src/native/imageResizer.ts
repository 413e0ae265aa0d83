import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import {DeviceError} from '../services/DeviceError';
import type {ImageResizer} from '../services/imaging';
import {throwWriteError} from './files';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

/** The sRGB output, the white background and the memory bound need the patch in `patches/`. */
export const imageResizer: ImageResizer = {
  async resizeImage(source, maxEdgePx, quality) {
    try {
      const {uri, width, height} = await NativeImageResizer.createResizedImage(
        source.uri,
        maxEdgePx,
        maxEdgePx,
        'JPEG',
        quality,
        ROTATION_DEGREES,
        DEFAULT_OUTPUT_DIRECTORY,
        KEEPS_METADATA,
        {mode: 'contain', onlyScaleDown: true},
      );
      return {uri, width, height};
    } catch (error) {
      return throwWriteError(
        new DeviceError('unsupported_image', `cannot resize uri ${source.uri}: ${error}`),
      );
    }
  },
};
