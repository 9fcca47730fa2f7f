import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it("probes the app's own server", () => {
  createNetwork('https://server.test');
  const [actual] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(actual.reachabilityUrl).toBe('https://server.test/healthz');
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: true, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createNetwork('https://server.test').subscribe(listener);
    jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
    expect(listener).toHaveBeenCalledWith(expected);
  },
);
