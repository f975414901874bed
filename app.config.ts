// Lets Node load the TypeScript config plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import englishMetadata from './assets/locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.semai.giving';
const faceIDPermission = englishMetadata.ios.NSFaceIDUsageDescription;

const config: ExpoConfig = {
  name: 'Semai',
  slug: 'semai',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: './assets/locales/en.json', id: './assets/locales/id.json' },
  updates: { enabled: false },
  ios: { bundleIdentifier: APPLICATION_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // With the predictive gesture on, BackHandler cannot close a sheet or guard unsaved input.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundImage: './assets/icons/adaptive-background.png',
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-local-authentication', { faceIDPermission }],
    // Both app languages run left to right, also on a phone set to Arabic.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 112,
        backgroundColor: '#f8fafc',
        dark: { image: './assets/icons/splash.png', backgroundColor: '#020617' },
      },
    ],
    'react-native-quick-crypto',
    './plugins/withAndroidBackupExclusion.ts',
    './plugins/withDebugInternet.ts',
    './plugins/withIosBackupExclusion.ts',
  ],
};

export default config;
