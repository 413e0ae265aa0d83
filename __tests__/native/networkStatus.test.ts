import {createNetworkStatus} from '../../src/native/networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');

function collectStatuses(connectionStates: (boolean | null)[]): boolean[] {
  const statuses: boolean[] = [];
  createNetworkStatus().subscribe(isOnline => statuses.push(isOnline));
  const [emitState] = netInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => emitState({isConnected}));
  return statuses;
}

it('reports the first status and then only changes', () => {
  expect(collectStatuses([true, true, false, false, true])).toEqual([true, false, true]);
});

it('reports an unknown connection state as online', () => {
  expect(collectStatuses([null])).toEqual([true]);
});

it("disables the library's reachability requests", () => {
  createNetworkStatus();

  const [{reachabilityShouldRun}] = netInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
