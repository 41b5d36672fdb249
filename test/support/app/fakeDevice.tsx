import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import type { PrintDocument } from '@/export/timesheetHtml';
import type { AppServices } from '@/services/appServices';
import type { CloudFailure } from '@/services/cloudBackup';
import type { PickedDocument } from '@/services/documentPicker';
import { createMemoryCloud } from '@dev/standIns/memoryCloud';
import { createMemoryFileStore } from '@dev/standIns/memoryFiles';
import { createMemoryStorage } from '@dev/standIns/memoryStorage';
import { unlockedEntitlement } from '@dev/standIns/unlockedEntitlement';

import { createFakeTemplateExtractor, type ExtractorMode } from './fakeTemplateExtractor';

export const PICKER_INPUT_LABEL = 'Native picker';

/** What a test can change about the device while the app runs. */
export interface DeviceState {
  /** A local time, such as `2026-03-12T09:00`. */
  now: string;
  languageCode: string;
  isOnline: boolean;
  isDiskFull: boolean;
  isCameraDenied: boolean;
  isPrintingBroken: boolean;
  cloudFailure?: CloudFailure;
  extractorMode: ExtractorMode;
  /** What the document picker returns next. Undefined cancels. */
  pickedDocument?: PickedDocument;
}

export function createFakeDevice(overrides: Partial<DeviceState> = {}) {
  const state: DeviceState = {
    now: '2026-03-12T09:00',
    languageCode: 'en',
    isOnline: true,
    isDiskFull: false,
    isCameraDenied: false,
    isPrintingBroken: false,
    extractorMode: 'ok',
    ...overrides,
  };
  const storedValues = new Map<string, string>();
  const storage = createMemoryStorage(storedValues);
  const fileStore = createMemoryFileStore();
  const cloudBackup = createMemoryCloud(fileStore.cache, () => state.cloudFailure);
  const templateExtractor = createFakeTemplateExtractor(state.extractorMode);
  const printedDocuments: PrintDocument[] = [];
  const sharedFiles: { fileName: string; content: string | Uint8Array }[] = [];

  const services = {
    appVersion: '1.2.3',
    modelProviderName: 'Example AI Ltd',
    getNow: () => new Date(state.now),
    createId: () => randomUUID(),
    getLanguageCode: () => state.languageCode,
    storage: {
      ...storage,
      setItem: (key, value) =>
        state.isDiskFull
          ? Promise.reject(new Error('No space left on device'))
          : storage.setItem(key, value),
    },
    fileStore,
    cloudBackup,
    templateExtractor,
    entitlement: unlockedEntitlement,
    pdfRenderer: {
      loadFonts: async () => ({ regular: '', bold: '', extraBold: '' }),
      async renderPdf(printDocument) {
        if (state.isPrintingBroken) throw new Error('Printing failed');
        printedDocuments.push(printDocument);
        return Buffer.from('%PDF');
      },
    },
    shareSheet: {
      // As on iOS, the promise stays pending while the sheet is open.
      shareFile: ({ fileName }) =>
        new Promise(() =>
          sharedFiles.push({ fileName, content: fileStore.cache.files.get(fileName)! }),
        ),
    },
    documentPicker: { pickDocument: async () => state.pickedDocument },
    photoPicker: {
      pickPhoto: async (source) =>
        source === 'camera' && state.isCameraDenied
          ? { status: 'cameraDenied' }
          : { status: 'picked', uri: 'form.heic' },
      encodePhoto: async (uri) => `jpeg of ${uri}`,
      openPermissionSettings: jest.fn(async () => undefined),
    },
    networkStatus: {
      subscribe(listener) {
        listener(state.isOnline);
        return () => undefined;
      },
    },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    DateTimePicker: ({ value, onChange }) => (
      <TextInput aria-label={PICKER_INPUT_LABEL} value={value} onChangeText={onChange} />
    ),
  } satisfies AppServices;

  return { state, services, storedValues, printedDocuments, sharedFiles };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createPickedDocument(text: string, fileName = 'import.txt'): PickedDocument {
  return { fileName, byteCount: Buffer.byteLength(text), readText: async () => text };
}
