import nativeModule from 'expo-screen-capture/build/ExpoScreenCapture';
import { createScreenPrivacy } from '@/lib/services/native/screenPrivacy';
import { emitAppState, flushPromises, setPlatform } from './support';

jest.mock('../../../../modules/blotshot-system', () => ({}));
// Mocked at the native boundary, so the library's key tracking runs.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: jest.fn(),
  allowScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
  disableAppSwitcherProtection: jest.fn(),
}));

let screenPrivacy;

// The library's key set outlives a test.
afterEach(async () => {
  await screenPrivacy.setProtected(false);
  jest.clearAllMocks();
});

async function enableProtection(os) {
  setPlatform(os);
  screenPrivacy = createScreenPrivacy();
  await screenPrivacy.setProtected(true);
}

test('iOS blurs the app switcher at full intensity', async () => {
  await enableProtection('ios');
  expect(nativeModule.enableAppSwitcherProtection).toHaveBeenCalledWith(1);
});

test('iOS removes the blur when protection is disabled', async () => {
  await enableProtection('ios');
  await screenPrivacy.setProtected(false);
  expect(nativeModule.disableAppSwitcherProtection).toHaveBeenCalled();
});

test('Android sets FLAG_SECURE again on activation without clearing it', async () => {
  await enableProtection('android');
  emitAppState('active');
  await flushPromises();
  expect(nativeModule.preventScreenCapture).toHaveBeenCalledTimes(2);
  expect(nativeModule.allowScreenCapture).not.toHaveBeenCalled();
});

test('Android keeps FLAG_SECURE cleared once protection is disabled', async () => {
  await enableProtection('android');
  await screenPrivacy.setProtected(false);
  emitAppState('active');
  await flushPromises();
  expect(nativeModule.allowScreenCapture).toHaveBeenCalledTimes(1);
  expect(nativeModule.preventScreenCapture).toHaveBeenCalledTimes(1);
});
