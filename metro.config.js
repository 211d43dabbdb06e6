const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

function createDirectoryPattern(name) {
  const escapedPath = (path.join(__dirname, name) + path.sep).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro would otherwise crawl and watch the Python environment and the build output.
    blockList: ['server', 'build'].map(createDirectoryPattern),
  },
});
