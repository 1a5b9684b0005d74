import type { ExpoConfig } from 'expo/config';

// `colors.brand`. Expo reads this file without compiling the modules that it imports.
const BRAND = '#296C24';

const config: ExpoConfig = {
  name: 'Food Discovery',
  slug: 'food-discovery',
  version: '0.1.0',
  scheme: 'fooddiscovery',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.fooddiscovery' },
  android: {
    package: 'app.fooddiscovery',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND,
    },
  },
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'en',
    favicon: './assets/favicon.png',
    themeColor: BRAND,
  },
  plugins: [
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL,
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};

export default config;
