import type { AppServices } from '../appServices';
import { createHttpTemplateExtractor } from '../httpTemplateExtractor';
import { deviceCloudBackup } from './deviceCloudBackup';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { createDeviceFileStore } from './deviceFileStore';
import { devicePdfRenderer } from './devicePdfRenderer';
import { createPhotoPicker } from './devicePhotoPicker';
import { deviceShareSheet } from './deviceShareSheet';
import { paidAppEntitlement } from './paidAppEntitlement';
import { portableServices } from './portableServices';
import { deleteTemporaryFile } from './temporaryFiles';

/** Expo inlines both variables. app.config.ts stops a release build in which one is missing. */
export function createDeviceServices(): AppServices {
  return {
    ...portableServices,
    modelProviderName: process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME ?? '',
    templateExtractor: createHttpTemplateExtractor(process.env.EXPO_PUBLIC_BACKEND_URL ?? ''),
    fileStore: createDeviceFileStore(),
    pdfRenderer: devicePdfRenderer,
    shareSheet: deviceShareSheet,
    documentPicker: deviceDocumentPicker,
    photoPicker: createPhotoPicker(deleteTemporaryFile),
    cloudBackup: deviceCloudBackup,
    entitlement: paidAppEntitlement,
    DateTimePicker: DeviceDateTimePicker,
  };
}
