const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['server', 'build'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
