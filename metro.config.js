const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: ['build', 'server']
      .map(createDirectoryPattern)
      .concat(defaultConfig.resolver.blockList),
  },
});
