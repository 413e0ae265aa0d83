import NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from '../services/system';

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google URL on iOS, which the app does not disclose or need.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({isConnected}) => {
        // An unknown state counts as online, so that it never blocks a request.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
