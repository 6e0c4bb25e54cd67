import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidSourceFile } from './withAndroidSourceFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Removes INTERNET from release builds only: debug builds need it for Metro. */
const withAndroidOfflineRelease: ConfigPlugin = (config) =>
  withAndroidSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });

export default withAndroidOfflineRelease;
