import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.fieldstack';
const BLACK = '#000000';

/** A development build loads its code from Metro, which takes the network. */
const isDevelopment = process.env.FIELDSTACK_DEV === '1';

const config: ExpoConfig = {
  name: 'FieldStack',
  slug: 'fieldstack',
  version: '0.1.0',
  scheme: 'fieldstack',
  orientation: 'landscape',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Without this an iPad allows every orientation, for Split View.
    requireFullScreen: true,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BLACK,
    },
    allowBackup: false,
    blockedPermissions: isDevelopment ? [] : ['android.permission.INTERNET'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-screen-orientation', { initialOrientation: 'LANDSCAPE' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BLACK },
    ],
  ],
};

export default config;
