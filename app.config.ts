import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const PERMISSION_TEXTS = {
  de: {
    NSCameraUsageDescription:
      'Mit der Kamera fotografierst du das Formular deines Kunden, damit dein Leistungsnachweis genauso aufgebaut ist.',
    NSPhotoLibraryUsageDescription:
      'Du wählst ein Foto vom Formular deines Kunden, damit dein Leistungsnachweis genauso aufgebaut ist.',
  },
  en: {
    NSCameraUsageDescription:
      "The camera photographs your customer's form, so that your timesheet follows its layout.",
    NSPhotoLibraryUsageDescription:
      "You choose a photo of your customer's form, so that your timesheet follows its layout.",
  },
};

/** Expo sets NODE_ENV to production whenever it bundles for a release. */
function assertReleaseEnvironment(): void {
  const {
    NODE_ENV,
    EXPO_PUBLIC_BACKEND_URL = '',
    EXPO_PUBLIC_MODEL_PROVIDER_NAME = '',
  } = process.env;
  if (NODE_ENV !== 'production') return;
  if (!URL.canParse(EXPO_PUBLIC_BACKEND_URL) || !EXPO_PUBLIC_BACKEND_URL.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_BACKEND_URL must be an HTTPS URL in a release build, but is "${EXPO_PUBLIC_BACKEND_URL}"`,
    );
  }
  if (EXPO_PUBLIC_MODEL_PROVIDER_NAME.trim() === '') {
    throw new Error('EXPO_PUBLIC_MODEL_PROVIDER_NAME must be set in a release build');
  }
}

const config: ExpoConfig = {
  name: 'Monatsblatt',
  // The Files app shows the slug as the name of the iCloud directory.
  slug: 'Monatsblatt',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './frontend/assets/icon.png',
  locales: { de: { ios: PERMISSION_TEXTS.de }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: 'de.monatsblatt.app',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // By default AsyncStorage is left out of device backups, and a new phone would start empty.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [
        {
          NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePhotosorVideos',
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        },
      ],
      // The required-reason APIs that React Native, Expo and the storage libraries call.
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: ['CA92.1'],
        FileTimestamp: ['C617.1', '3B52.1'],
        SystemBootTime: ['35F9.1'],
        DiskSpace: ['E174.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: { ios: ['en', 'de'] } }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './frontend/assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#0072B1',
        dark: { backgroundColor: '#0B3A57' },
      },
    ],
    'react-native-cloud-storage',
  ],
};

/** A function, because `expo export` loads this module once, before it sets NODE_ENV. */
export default function getConfig(): ExpoConfig {
  assertReleaseEnvironment();
  return config;
}
