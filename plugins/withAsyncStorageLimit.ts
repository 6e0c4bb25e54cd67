import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from 'expo/config-plugins';

/** Raises Android's 6 MB database limit. No space is reserved in advance. */
const withAsyncStorageLimit: ConfigPlugin<{ megabytes: number }> = (
  config,
  { megabytes },
) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });

export default withAsyncStorageLimit;
