import { configure, refresh } from '@react-native-community/netinfo';
import { createNetwork } from '@/lib/services/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
}));

test('disables the reachability request on creation', () => {
  createNetwork();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected=%s to isOnline=%s', async (isConnected, expected) => {
  refresh.mockResolvedValue({ isConnected, isInternetReachable: false });
  expect(await createNetwork().isOnline()).toBe(expected);
});
