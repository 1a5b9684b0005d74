const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// `scripts/build-web.ts` hands over `core` already bundled.
const ALIASES = new Map([['@food/core', process.env.CORE_BUNDLE]]);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, ALIASES.get(name) ?? name, platform);

module.exports = withNativeWind(config, {
  input: './app/global.css',
  // NativeWind's own rem is 14 on phones, which would shrink every size against the web's.
  inlineRem: 16,
});
