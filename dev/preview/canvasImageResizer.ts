import {computeDownscaleFactor, scaleSize} from '../../src/project/geometry';
import {DeviceError} from '../../src/services/DeviceError';
import type {ImageResizer} from '../../src/services/imaging';
import {createTemporaryFile, getBlob} from './browserFileStorage';

/** The browser applies the orientation tag and the colour profile when it decodes. */
export const canvasImageResizer: ImageResizer = {
  async resizeImage(source, maxEdgePx, quality) {
    const bitmap = await createImageBitmap(getBlob(source.uri)).catch(error => {
      throw new DeviceError('unsupported_image', `cannot decode uri ${source.uri}: ${error}`);
    });
    const {width, height} = scaleSize(bitmap, computeDownscaleFactor(bitmap, {maxEdgePx}));
    const canvas = new OffscreenCanvas(width, height);
    // `willReadFrequently` selects the CPU canvas, which has no texture size limit.
    const canvasContext = canvas.getContext('2d', {willReadFrequently: true})!;
    canvasContext.fillStyle = 'white';
    canvasContext.fillRect(0, 0, width, height);
    canvasContext.imageSmoothingQuality = 'high';
    canvasContext.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: quality / 100});
    return {uri: createTemporaryFile(blob), width, height};
  },
};
