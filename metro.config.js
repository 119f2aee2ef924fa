const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Python environments and generated output: tens of thousands of files that Metro need not watch. */
const IGNORED_DIRECTORIES = ['build', 'dev/dist', 'pipeline', 'screenshots', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);

config.resolver.blockList = [
  config.resolver.blockList,
  IGNORED_DIRECTORIES.map(createDirectoryPattern),
].flat();

module.exports = config;
