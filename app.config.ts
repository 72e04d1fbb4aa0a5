import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.fieldstack';
const BLACK = '#000000';

/** A development build loads its code from Metro, which takes the network. */
const isDevelopment = process.env.FIELDSTACK_DEV === '1';

const FITS_UTI = 'gov.nasa.gsfc.fits';
// Android knows no FITS type of its own, so most apps call these files octet streams.
const FITS_MIME_TYPES = [
  'application/fits',
  'image/fits',
  'application/octet-stream',
];

/** Libraries and the project template ask for these. */
const UNUSED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: 'FieldStack',
  slug: 'fieldstack',
  version: '0.3.0',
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
    infoPlist: {
      LSSupportsOpeningDocumentsInPlace: true,
      RCTAsyncStorageExcludeFromBackup: true,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'FITS',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Default',
          LSItemContentTypes: [FITS_UTI],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: FITS_UTI,
          UTTypeDescription: 'FITS',
          // Not public.image, or AirDrop would offer the file to Photos.
          UTTypeConformsTo: ['public.data', 'public.content'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['fits', 'fit', 'fts'],
            'public.mime-type': ['application/fits', 'image/fits'],
          },
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BLACK,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.filter(
      (name) => !(isDevelopment && name === 'INTERNET'),
    ).map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: FITS_MIME_TYPES.map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    // Android only: on iOS this would add a share extension, which copies files.
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: FITS_MIME_TYPES,
          multipleShareMimeTypes: FITS_MIME_TYPES,
        },
      },
    ],
    // Built with Xcode 27, an app that has no scenes is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/with-dark-navigation',
    './plugins/with-landscape',
    './plugins/with-no-transfer',
    './plugins/with-record-space',
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
    ['expo-screen-orientation', { initialOrientation: 'LANDSCAPE' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: BLACK },
    ],
  ],
};

export default config;
