import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { authentication } from '@/lib/services/native/authentication';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('availability at security level %s is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await authentication.isAvailable()).toBe(expected);
});

test('authenticates with the passcode fallback enabled', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await authentication.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_enrolled', 'failed'],
  ['unknown: -1004, User interaction required', 'failed'],
])('reports %s as %s while a passcode is set', async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await authentication.authenticate('Unlock')).toBe(expected);
});

test.each(['passcode_not_set', 'not_enrolled'])(
  'reports %s as unavailable once the passcode is removed',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await authentication.authenticate('Unlock')).toBe('unavailable');
  },
);

test('reports a native rejection as failed', async () => {
  authenticateAsync.mockRejectedValue(new Error('Missing activity'));
  expect(await authentication.authenticate('Unlock')).toBe('failed');
});
