import {Platform} from 'react-native';

/** Creates the error that JavaScript receives when a native module rejects with `code`. */
export function createNativeError(code: string): Error {
  return Object.assign(new Error(`native call failed with code ${code}`), {code});
}

/** The Jest preset reports iOS. `jest.restoreAllMocks` undoes this call. */
export function simulateAndroid(apiLevel = 36): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
