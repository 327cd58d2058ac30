const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [repositoryRoot] },
    { input: path.join(repositoryRoot, 'global.css'), inlineRem: 16, disableTypeScriptGeneration: true },
  );
};
