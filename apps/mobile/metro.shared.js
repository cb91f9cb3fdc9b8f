const { getDefaultConfig } = require('expo/metro-config');

// Lingui looks for its config in the working folder, and the dev entry runs from another one.
process.env.LINGUI_CONFIG = require.resolve('./lingui.config.js');

/** Metro's settings, the same for the production entry and the dev entry. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm');
  config.resolver.sourceExts.push('po');
  config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
  // A module runs when it is first used, so start-up pays only for what the first screen needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
