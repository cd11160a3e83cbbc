const {join, sep} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const defaultConfig = getDefaultConfig(__dirname);

// Keeps Metro from watching the server's virtual environment and media files.
const serverPattern = new RegExp(
  `^${escapeRegExp(join(__dirname, 'server') + sep)}`,
);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, serverPattern].flat(),
  },
});
