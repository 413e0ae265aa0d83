import {createCpuSurface} from '../src/renderer/drawing/images';
import {encodePicture} from '../src/renderer/encodePicture';
import type {EncodeRequest} from '../src/services/imaging';

/**
 * Allocates in a phone's order: the surface, and then the decoded photo. Skia's WebAssembly build
 * decodes during `createPicture`, and its snapshot reuses the photo's memory only in this order.
 */
export async function encodeOnWasmSurface(request: EncodeRequest): Promise<string> {
  const surface = createCpuSurface(request);
  const picture = await request.createPicture().catch(error => {
    surface.dispose();
    throw error;
  });
  return encodePicture(surface, picture, request.encoding);
}
