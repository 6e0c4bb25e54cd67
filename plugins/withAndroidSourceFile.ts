import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

interface SourceFile {
  /** Relative to android/app/src. */
  relativePath: string;
  contents: string;
}

/** Writes a file that Expo's Android template does not have. */
export const withAndroidSourceFile: ConfigPlugin<SourceFile> = (
  config,
  { relativePath, contents },
) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const filePath = path.join(platformProjectRoot, 'app/src', relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return modConfig;
    },
  ]);
