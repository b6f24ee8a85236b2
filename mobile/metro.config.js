const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro's default cache is shared by every checkout on the machine, and holds absolute paths.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: path.join(__dirname, '../.cache/metro') })];

// The address is compiled into the code, and Metro would otherwise reuse code that holds an earlier one.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? 'same-origin';

// A module runs when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
