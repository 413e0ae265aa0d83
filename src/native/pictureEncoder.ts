import type {SkPicture} from '@shopify/react-native-skia';
import {createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime} from 'react-native-worklets';
import {createCpuSurface} from '../renderer/drawing/images';
import {encodePicture} from '../renderer/encodePicture';
import type {EncodeOutput, PictureEncoder} from '../services/imaging';

/** Skia decodes the picture's images here, when it draws them. */
export function encodeOnCpuSurface(picture: SkPicture, output: EncodeOutput): string {
  'worklet';
  return encodePicture(createCpuSurface(output), picture, output.encoding);
}

/** Encodes one picture at a time on its own thread, so the JS and UI threads stay responsive. */
export function createPictureEncoder(): PictureEncoder {
  let runtime: WorkletRuntime | undefined;
  return {
    async encodePicture({createPicture, ...output}) {
      // A runtime is a second Hermes instance, which the first screen does not need.
      runtime ??= createWorkletRuntime({name: 'picture-encoder'});
      return runOnRuntimeAsync(runtime, encodeOnCpuSurface, await createPicture(), output);
    },
  };
}
