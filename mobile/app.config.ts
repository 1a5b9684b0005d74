import type { ExpoConfig } from 'expo/config';

// `colors.brand`. Expo reads this file without compiling the modules that it imports.
const BRAND = '#296C24';

const { API_URL, APP_ID = 'app.fooddiscovery', BUGSNAG_API_KEY, BUILD_NUMBER = '1' } = process.env;

// The web build talks to the server that serves it.
const phoneRelease = process.env.NODE_ENV === 'production' && process.env.WEB_ONLY !== '1';

// The app checks this too, but by then it is on someone's phone.
if (phoneRelease && !/^https:\/\/[^/\s]/i.test(API_URL?.trim() ?? '')) {
  throw new Error('A release build needs an API_URL that starts with https://.');
}

/** The server lists the same starts in its association file for iOS. */
const LINK_STARTS = [
  '/g/',
  '/p/',
  '/guides/',
  '/venues/',
  '/dishes/',
  '/posts/',
  '/diners/',
  '/tables/',
];

/** Phones verify links over HTTPS on its usual port alone. */
const linkHost = /^https:\/\/([^/:\s]+)(?::443)?\/*$/i.exec(API_URL?.trim() ?? '')?.[1];

/** Each plugin asks for every permission that its module can use, unless told `false`. */
const permissionPlugins: ExpoConfig['plugins'] = [
  [
    'expo-image-picker',
    {
      photosPermission: 'Choose photos for your posts, your profile and the places you add.',
      cameraPermission: 'Take photos for your posts, your profile and the places you add.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Rank the places near you, and pin a place that you add.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // Never shown. The module links Core Motion, and the App Store refuses that without a reason.
      motionUsagePermission:
        'Our location library includes motion detection. Food Discovery does not read your motion activity.',
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

const config: ExpoConfig = {
  name: 'Food Discovery',
  slug: 'food-discovery',
  version: '0.2.0',
  scheme: 'fooddiscovery',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: LINK_STARTS.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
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
    ...permissionPlugins,
    // iOS 27 stops an app at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-dev-client',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: API_URL, bugsnagApiKey: BUGSNAG_API_KEY },
};

export default config;
