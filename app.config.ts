// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { colors } from './src/theme/tokens';

const APP_IDENTIFIER = 'com.blotshot.app';
const BUILD_NUMBER = 1;
const MAX_SHARED_IMAGE_COUNT = 20;

// Added by Expo's template or by a library, and never used.
const BLOCKED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
];

const REQUIRED_REASON_APIS = {
  // 1C8F.1 covers the App Group that the share extension writes to.
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const photosPermission =
  'Blotshot opens only the screenshots you choose, and never changes them.';

const config: ExpoConfig = {
  name: 'Blotshot',
  slug: 'blotshot',
  scheme: 'blotshot',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.surface.page,
  primaryColor: colors.tone.action,
  icon: './assets/icon.png',
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.surface.page,
    },
  },
  plugins: [
    ['expo-router', { root: 'app', sitemap: false }],
    // Xcode 27 requires the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: colors.surface.page,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission,
        // Never shown. App Store Connect requires it of code that links the API.
        cameraPermission: 'Blotshot does not use the camera.',
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission:
          'Blotshot saves your finished image to Photos as a new picture.',
        granularPermissions: [],
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Blotshot uses Face ID to unlock your drafts.' },
    ],
    [
      'expo-share-intent',
      {
        // Also names the Xcode target, so it must differ from the app's name.
        iosShareExtensionName: 'Edit in Blotshot',
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount:
            MAX_SHARED_IMAGE_COUNT,
        },
        androidIntentFilters: ['image/*'],
        androidMultiIntentFilters: ['image/*'],
        // Omits the plugin's EAS Build settings.
        disableExperimental: true,
      },
    ],
    'expo-iap',
    './plugins/withAndroidDataExtractionRules',
    './plugins/withAndroidOfflineRelease',
    ['./plugins/withAsyncStorageLimit', { megabytes: 256 }],
  ],
};

export default config;
