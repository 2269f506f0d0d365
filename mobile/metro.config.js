const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// zustand's build for browsers uses import.meta, which a Metro bundle cannot run.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.startsWith('zustand') ? require.resolve(name) : name,
    platform,
  );

module.exports = config;
