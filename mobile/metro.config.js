const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { writeLazyWebIndex } = require('./metro/lazyWebIndex');
const { writeNotices } = require('./metro/licenceNotices');
const { writeTrimmedLibraries } = require('./metro/trimmedLibraries');

const config = getDefaultConfig(__dirname);

// Metro's default cache is shared by every checkout on the machine, and holds absolute paths.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: path.join(__dirname, '../.cache/metro') })];

// Metro would otherwise reuse code that was compiled with an earlier address, or other Babel options.
config.cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_API_URL, require('./babel.config')]);

config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    // A module runs when it is first used, so start-up pays only for the first screen.
    inlineRequires: true,
    // Phones keep Babel's handling of imports, React Native's default, which makes 4% less bytecode.
    experimentalImportSupport: platform === 'web',
  },
});

writeNotices();
config.resolver.assetExts.push('txt');

const lazyWebIndex = writeLazyWebIndex();
const trimmedLibraries = writeTrimmedLibraries();

config.resolver.resolveRequest = (context, specifier, platform) => {
  if (platform === 'web' && /^react-native(-web(\/dist\/index)?)?$/.test(specifier))
    return { type: 'sourceFile', filePath: lazyWebIndex };
  const resolved = context.resolveRequest(context, specifier, platform);
  const trimmed = trimmedLibraries.get(resolved.filePath);
  // Not during live reload, when a list may grow.
  return trimmed && !context.dev ? { ...resolved, filePath: trimmed } : resolved;
};

module.exports = config;
