import {createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime} from 'react-native-worklets';
import {encodePicture} from '../renderer/encodePicture';
import type {PictureEncoder} from '../services/imaging';

/** Encodes one picture at a time on its own thread, so the JS and UI threads stay responsive. */
export function createPictureEncoder(): PictureEncoder {
  let runtime: WorkletRuntime | undefined;
  return {
    encodePicture(request) {
      // A runtime is a second Hermes instance, which the first screen does not need.
      runtime ??= createWorkletRuntime({name: 'picture-encoder'});
      return runOnRuntimeAsync(runtime, encodePicture, request);
    },
  };
}
