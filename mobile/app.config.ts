import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Food Discovery',
  slug: 'food-discovery',
  version: '0.1.0',
  scheme: 'fooddiscovery',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.fooddiscovery' },
  android: { package: 'app.fooddiscovery' },
  web: { bundler: 'metro', output: 'single', lang: 'en' },
  plugins: ['expo-font', 'expo-localization', 'expo-secure-store', 'expo-web-browser'],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL,
    bugsnagApiKey: process.env.BUGSNAG_API_KEY,
  },
};

export default config;
