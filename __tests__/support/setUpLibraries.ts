import {onlineManager, timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
configure({asyncUtilTimeout: 20_000});

// The timers that expire cached queries must not keep the test process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  onlineManager.setOnline(true);
  // Screen tests run the whole app, whose I/O ends outside `act`. They wait with `findBy` queries.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
