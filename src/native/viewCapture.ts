import {Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {ViewCapture} from '../services/imaging';
import {throwWriteError, toFileUri} from './files';

export const viewCapture: ViewCapture = {
  async captureView(viewRef) {
    const pathOrUri = await captureRef(viewRef, {
      format: 'jpg',
      quality: 0.95,
      result: 'tmpfile',
    }).catch(throwWriteError);
    return Platform.OS === 'ios' ? toFileUri(pathOrUri) : pathOrUri;
  },
};
