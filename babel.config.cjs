module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites Paper imports to per-component paths, which removes unused components from bundles.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
