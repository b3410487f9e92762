import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './createConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns off the reachability request', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [0, [true, true]],
  [0, [null, true]],
  [0, [true, false]],
  [1, [false, true, true]],
  [1, [false, null, true]],
  [2, [false, true, false, true]],
])('reports %i reconnects when isConnected is %j', (expectedCount, values) => {
  const handler = jest.fn();
  createConnectivity().onReconnect(handler);
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  values.forEach((isConnected) => listener({ isConnected }));

  expect(handler).toHaveBeenCalledTimes(expectedCount);
});
