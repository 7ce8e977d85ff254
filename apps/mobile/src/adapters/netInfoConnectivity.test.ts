import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createNetInfoConnectivity } from './netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it('checks reachability against the API', () => {
  createNetInfoConnectivity('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
  );
});

it.each([
  ['ios', { isConnected: true, isInternetReachable: null }, true],
  ['ios', { isConnected: true, isInternetReachable: false }, false],
  ['android', { isConnected: true, isInternetReachable: false }, true],
  ['android', { isConnected: false, isInternetReachable: false }, false],
] as const)('on %s, reports %j as isOnline %s', (platform, state, expectedIsOnline) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  createNetInfoConnectivity('https://api.test').subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  emitState(state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
