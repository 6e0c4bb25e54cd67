import { openSettings } from 'expo-linking';
import { createNativeServices } from '@/lib/services/native';

jest.mock('../../../../modules/blotshot-system', () => ({
  BlotshotSystem: { excludeFromBackup: jest.fn() },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-ml-kit/face-detection', () => {
  throw new Error('Face detection loaded at launch');
});
jest.mock('@react-native-ml-kit/text-recognition', () => {
  throw new Error('Text recognition loaded at launch');
});
jest.mock('expo-iap');
jest.mock('expo-linking');
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-share-intent', () => ({
  getScheme: () => 'blotshot',
  getShareExtensionKey: () => 'blotshotShareKey',
  ShareIntentModule: {
    addListener() {},
    getShareIntent() {},
    clearShareIntent() {},
  },
}));

test('creates the services without loading ML Kit', () => {
  expect(createNativeServices).not.toThrow();
});

test("opens the app's page in the system settings", async () => {
  await createNativeServices().systemSettings.openAppSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
