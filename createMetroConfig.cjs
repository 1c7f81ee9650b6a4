const { getDefaultConfig } = require('expo/metro-config');

/** Builds the Metro configuration for an Expo root: the repository root or `dev/`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // The address is inlined by a cached transform. Without this, a build keeps the previous value.
  config.cacheVersion = `coachUrl=${process.env.EXPO_PUBLIC_COACH_URL ?? ''}`;

  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts = [...config.resolver.sourceExts, 'svg'];

  // Inline requires defer each module's evaluation to its first use, which shortens launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
