const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

if (process.env.WEB_EXPORT) {
  const { resolveRequest, unmet } = require('./webTrims')();
  config.resolver.resolveRequest = resolveRequest;
  // A library that moves a file would otherwise grow the download unnoticed.
  process.once('exit', (code) => {
    if (code !== 0 || unmet.size === 0) return;
    console.error(`These patterns in webTrims.js match nothing:\n${[...unmet].join('\n')}`);
    process.exitCode = 1;
  });
  // A module runs when it is first used. One that must run at launch needs a bare import.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
}

module.exports = config;
