import type { AppServices } from '@/services/appServices';
import type { CloudFailure } from '@/services/cloudBackup';
import { portableServices } from '@/services/device/portableServices';

import { prepareScenario } from '../scenarios/scenarios';
import { createDevOverrides } from '../standIns/devOverrides';
import { createMemoryCloud } from '../standIns/memoryCloud';
import { createMemoryFileStore } from '../standIns/memoryFiles';
import { createMemoryStorage } from '../standIns/memoryStorage';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import {
  createDownloadShareSheet,
  fileInputDocumentPicker,
  loopbackPdfRenderer,
} from './browserFiles';
import type { ActiveFailures, FailureMode } from './failureModes';

/** `?now=2026-03-12T14:45` starts the clock at that local time. */
function createClock(startTime: string | null): () => Date {
  const offsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  return () => new Date(Date.now() + offsetMs);
}

/** Without `?scenario`, data persists in localStorage. Files and iCloud live in memory. */
export async function createBrowserServices(
  query: URLSearchParams,
  failures: ActiveFailures,
): Promise<AppServices> {
  const isOn = (mode: FailureMode) => failures.has(mode);
  const simulateFailure = (mode: FailureMode) =>
    Promise.reject(new Error(`Failure mode ${mode} is on`));
  function getCloudFailure(): CloudFailure | undefined {
    if (isOn('cloudSignedOut')) return 'notSignedIn';
    return isOn('cloudFull') ? 'noSpace' : undefined;
  }

  const scenarioName = query.get('scenario');
  const storage = scenarioName ? createMemoryStorage() : portableServices.storage;
  const fileStore = createMemoryFileStore();
  const cloudBackup = createMemoryCloud(fileStore.cache, getCloudFailure);
  const getNow = createClock(query.get('now'));
  if (scenarioName)
    await prepareScenario(scenarioName, { storage, fileStore, cloudBackup, now: getNow() });

  const { photoPicker } = portableServices;
  const overrides = createDevOverrides('');
  return {
    ...portableServices,
    ...overrides,
    getNow,
    fileStore,
    cloudBackup,
    storage: {
      ...storage,
      setItem: (key, value) =>
        isOn('fullDisk') ? simulateFailure('fullDisk') : storage.setItem(key, value),
    },
    photoPicker: {
      ...photoPicker,
      pickPhoto: async (source) =>
        source === 'camera' && isOn('cameraDenied')
          ? { status: 'cameraDenied' }
          : photoPicker.pickPhoto(source),
      openPermissionSettings: async () => void failures.delete('cameraDenied'),
    },
    templateExtractor: {
      extractTemplate: (request, options) =>
        isOn('extractionFails')
          ? simulateFailure('extractionFails')
          : overrides.templateExtractor.extractTemplate(request, options),
    },
    haptics: { playImpact: () => undefined, playSuccess: () => undefined },
    pdfRenderer: loopbackPdfRenderer,
    shareSheet: createDownloadShareSheet(fileStore.cache),
    documentPicker: fileInputDocumentPicker,
    DateTimePicker: BrowserDateTimePicker,
  };
}
