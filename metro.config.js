const { createHash } = require('node:crypto');
const { readFile } = require('node:fs/promises');
const path = require('node:path');

const {
  default: DependencyGraph,
} = require('@expo/metro/metro/node-haste/DependencyGraph');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const {
  getBundleModeMetroConfig,
} = require('react-native-worklets/bundleMode');

// Bundle Mode writes a file for each worklet during the build, after Metro has listed the files that it can hash.
const WORKLET_FILES = path.join('react-native-worklets', '.worklets');
const { getOrComputeSha1 } = DependencyGraph.prototype;
DependencyGraph.prototype.getOrComputeSha1 = async function (file) {
  if (!file.includes(WORKLET_FILES)) return getOrComputeSha1.call(this, file);
  const content = await readFile(file);
  return { content, sha1: createHash('sha1').update(content).digest('hex') };
};

const config = getDefaultConfig(__dirname);

// Cached modules hold the path to app/, so checkouts cannot share a cache.
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: path.join(__dirname, 'node_modules/.cache/metro') }),
];

// Outermost, since NativeWind's resolver would replace its own.
module.exports = getBundleModeMetroConfig(
  withNativeWind(config, {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }),
);
