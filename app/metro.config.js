const { getDefaultConfig } = require('expo/metro-config');

const { checkUnused, unlessUnused } = require('./metro.unused');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
  // Its resolvers `require` it, which would add a second copy beside the one that we import.
  const asked = name === 'react-hook-form' ? { ...context, isESMImport: true } : context;
  return unlessUnused(context, name, context.resolveRequest(asked, name, platform));
};
config.serializer.experimentalSerializerHook = checkUnused;

const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// The address is compiled into the code, so code cached for another address must not be reused.
config.cacheVersion = serverUrl;

// A phone release has no other way to find its server.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
  const isPhoneRelease = !options.dev && options.platform !== 'web';
  if (isPhoneRelease && !/^https:\/\/(?!localhost\b|127\.)\w/.test(serverUrl)) {
    throw new Error(
      `A release needs your server's https address as EXPO_PUBLIC_API_URL in app/.env. It is "${serverUrl}".`,
    );
  }
  return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
