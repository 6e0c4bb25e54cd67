import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  XML,
} from 'expo/config-plugins';
import { withAndroidSourceFile } from './withAndroidSourceFile';

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

/** allowBackup="false" does not stop device transfer on Android 12 and later. */
const withAndroidDataExtractionRules: ConfigPlugin = (config) => {
  const exclude = STORAGE_DOMAINS.map((domain) => ({
    $: { domain, path: '.' },
  }));
  const configWithRules = withAndroidSourceFile(config, {
    relativePath: 'main/res/xml/data_extraction_rules.xml',
    contents: XML.format({
      'data-extraction-rules': {
        'cloud-backup': { exclude },
        'device-transfer': { exclude },
      },
    }),
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

export default withAndroidDataExtractionRules;
