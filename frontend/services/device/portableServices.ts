import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { AppServices } from '../appServices';
import { deviceHaptics } from './deviceHaptics';
import { deviceNetworkStatus } from './deviceNetworkStatus';
import { createPhotoPicker } from './devicePhotoPicker';

/** The adapters whose libraries run on every Expo platform. */
export const portableServices = {
  appVersion: Constants.expoConfig?.version ?? '',
  getNow: () => new Date(),
  createId: () => randomUUID(),
  getLanguageCode: () => getLocales()[0].languageCode,
  storage: AsyncStorage,
  photoPicker: createPhotoPicker(),
  networkStatus: deviceNetworkStatus,
  haptics: deviceHaptics,
} satisfies Partial<AppServices>;
