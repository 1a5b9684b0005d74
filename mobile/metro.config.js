const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './app/global.css',
  // NativeWind's own rem is 14 on phones, which would shrink every size against the web's.
  inlineRem: 16,
});
