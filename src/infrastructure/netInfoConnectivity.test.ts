import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from './netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const API_URL = 'https://api.example.com';

it('replaces the third-party reachability URL', () => {
  createNetInfoConnectivity(API_URL);

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityUrl).toBe(`${API_URL}/health`);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetInfoConnectivity(API_URL).subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
