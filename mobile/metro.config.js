const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

if (process.env.WEB_EXPORT) {
  config.resolver.resolveRequest = require('./webTrims');
  // A module runs when it is first used. One that must run at launch needs a bare import.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
}

module.exports = config;
