import { isRunningInExpoGo } from 'expo';
import { Image } from 'react-native';

import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/device/deviceServices';
import { FONT_ASSETS } from '@/theme/fonts';

import { createDevOverrides } from './standIns/devOverrides';
import { createMemoryCloud } from './standIns/memoryCloud';

/** Metro serves the assets. `expoConfig.hostUri` is undefined in a build without expo-dev-client. */
function getMetroUrl(): string {
  return new URL(Image.resolveAssetSource(FONT_ASSETS.Nunito_400Regular).uri).origin;
}

/** The real adapters, except for the backend and, in Expo Go, iCloud. */
export function createPhoneServices(): AppServices {
  const services = createDeviceServices();
  return {
    ...services,
    ...createDevOverrides(getMetroUrl()),
    cloudBackup: isRunningInExpoGo()
      ? createMemoryCloud(services.fileStore.cache)
      : services.cloudBackup,
  };
}
