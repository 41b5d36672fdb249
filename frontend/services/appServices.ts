import type { ComponentType } from 'react';

import type { CloudBackup } from './cloudBackup';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Entitlement } from './entitlement';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkStatus } from './networkStatus';
import type { PdfRenderer } from './pdfRenderer';
import type { PhotoPicker } from './photoPicker';
import type { ShareSheet } from './shareSheet';
import type { TemplateExtractor } from './templateExtractor';

/** Everything that the app needs from the device. An entry point passes one such object to App. */
export interface AppServices {
  appVersion: string;
  /** The company whose model reads template photos. The consent dialog names it. */
  modelProviderName: string;
  getNow: () => Date;
  createId: () => string;
  getLanguageCode: () => string | null;
  storage: KeyValueStorage;
  fileStore: FileStore;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  networkStatus: NetworkStatus;
  cloudBackup: CloudBackup;
  templateExtractor: TemplateExtractor;
  entitlement: Entitlement;
  haptics: Haptics;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
