const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration for the entry point in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
