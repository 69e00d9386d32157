const {readFileSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {getBundleModeMetroConfig} = require('react-native-worklets/bundleMode');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const config = mergeConfig(defaultConfig, {
  // Metro's cache key omits the Babel configuration, so a change to it would leave stale modules.
  cacheVersion: readFileSync(require.resolve('./babel.config.js'), 'utf8'),
  resolver: {
    blockList: ['build', 'server']
      .map(createDirectoryPattern)
      .concat(defaultConfig.resolver.blockList),
  },
});

module.exports = getBundleModeMetroConfig(config);
