const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const escapedRoot = __dirname.replace(/[^\w/]/g, '\\$&');
const NOT_THE_APP = new RegExp(
  `^${escapedRoot}[\\\\/](dist|\\.cache|server|tests|bench)([\\\\/]|$)`,
);

/** Metro's configuration for an Expo root anywhere in this repository. */
exports.metroConfigFor = (expoRoot) => {
  const config = getDefaultConfig(expoRoot);
  config.watchFolders = [__dirname];
  // Metro's own choice leaves a core idle, which is half of a small machine.
  config.maxWorkers = Math.max(config.maxWorkers, Math.min(4, availableParallelism()));
  // Metro's own cache is shared by every project and user of the machine, and a build empties it.
  const root = path.join(
    __dirname,
    '.cache/metro',
    path.relative(__dirname, expoRoot) || 'release',
  );
  config.cacheStores = ({ FileStore }) => [new FileStore({ root })];
  // The base map's packs.
  config.resolver.assetExts.push('bin');
  config.resolver.blockList = [config.resolver.blockList, NOT_THE_APP].flat();
  return withNativeWind(config, {
    input: path.join(__dirname, 'theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    // The browser's size, so that spacing is the same on every platform.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
