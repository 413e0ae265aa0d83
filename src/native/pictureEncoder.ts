import {createWorkletRuntime, runOnRuntimeAsync} from 'react-native-worklets';
import {encodePicture} from '../renderer/encodePicture';
import type {PictureEncoder} from '../services/imaging';

/** Encodes one picture at a time on its own thread, so the JS and UI threads stay responsive. */
export function createPictureEncoder(): PictureEncoder {
  const runtime = createWorkletRuntime({name: 'picture-encoder'});
  return {encodePicture: request => runOnRuntimeAsync(runtime, encodePicture, request)};
}
