import {AppRegistry, NativeModules} from 'react-native';
import type {Services} from '../../src/services/Services';
// Loaded here, so that its transformation does not count towards the first test's timeout.
import '../../App';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({createAsyncStorage: () => ({})}));
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: () => {}}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-skia', () => ({}));

NativeModules.Billing = {};
NativeModules.AppConfig = {
  getConfig: () => ({apiBaseUrl: 'https://api.test/', adTagUrl: '', appVersion: '1.2.3'}),
};

/** Runs an entry point and returns the services that its root component passes to `<App>`. */
function loadServices(entryPath: string): Services {
  const registerComponent = jest.fn();
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(registerComponent);
  jest.requireActual(entryPath);
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent()().props.services;
}

it("gives a release build the build configuration's API URL, without a trailing slash", () => {
  expect(loadServices('../../index').apiBaseUrl).toBe('https://api.test');
});

it("gives a debug build port 3000 on Metro's host", () => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL: 'http://10.0.2.2:8081/dev/index.bundle?platform=android'});

  expect(loadServices('../../dev/index').apiBaseUrl).toBe('http://10.0.2.2:3000');
});
