import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it("checks reachability against the app's own server", () => {
  createNetwork('https://tagtill.example');

  const expected = {
    reachabilityUrl: 'https://tagtill.example/healthz',
    useNativeReachability: false,
  };
  expect(NetInfo.configure).toHaveBeenCalledWith(expected);
});

it('reports reachability only once it is known', () => {
  const listener = jest.fn();
  createNetwork('https://tagtill.example').subscribeToConnectivity(listener);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  for (const isInternetReachable of [null, true, false]) {
    reportState({ isConnected: true, isInternetReachable });
  }

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
