import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';

import type { AppServices } from '@/services/appServices';
import { createDeviceServices } from '@/services/device/deviceServices';

import { createDevOverrides } from './standIns/devOverrides';
import { createMemoryCloud } from './standIns/memoryCloud';

/** The real adapters, except for the backend and, in Expo Go, iCloud. */
export function createPhoneServices(): AppServices {
  const services = createDeviceServices();
  const metroHost = Constants.expoConfig?.hostUri ?? 'localhost:8081';
  return {
    ...services,
    ...createDevOverrides(`http://${metroHost}`),
    cloudBackup: isRunningInExpoGo()
      ? createMemoryCloud(services.fileStore.cache)
      : services.cloudBackup,
  };
}
