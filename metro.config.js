const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches inlined environment values, so a demo's address would otherwise reach the next live build.
config.cacheVersion = process.env.EXPO_PUBLIC_STAND_IN_URL || 'live';

// The zod resolver requires react-hook-form while the app imports it, which would bundle both of its builds.
config.resolver.resolveRequest = (context, name, platform) => context.resolveRequest(name === 'react-hook-form' ? {...context, isESMImport: false} : context, name, platform);

module.exports = config;
