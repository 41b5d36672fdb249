import { updateSettings } from '@/domain/settings';
import type { AppServices } from '@/services/appServices';
import { openSession } from '@/store/session';
import { buildAppData, buildSettings, buildTemplate } from '@test/support/builders';

import { launchDevice } from './support';

const CONSENT_AT = '2026-03-01T10:00:00.000Z';
const request = { imageBase64: 'AAAA', language: 'de' } as const;
const options = { signal: new AbortController().signal };

async function openSessionWithConsent(aiConsentAt?: string) {
  const { app } = await launchDevice(buildAppData({ settings: buildSettings({ aiConsentAt }) }));
  const extractTemplate = jest.fn().mockResolvedValue(buildTemplate());
  const services: Partial<AppServices> = {
    ...app.services,
    templateExtractor: { extractTemplate },
  };
  const session = await openSession(services as AppServices);
  return { store: session.store, extractor: session.services.templateExtractor, extractTemplate };
}

it('sends nothing without consent', async () => {
  const { extractor, extractTemplate } = await openSessionWithConsent();
  await expect(extractor.extractTemplate(request, options)).rejects.toThrow(/aiConsentAt/);
  expect(extractTemplate).not.toHaveBeenCalled();
});

it('forwards the request unchanged with consent', async () => {
  const { extractor, extractTemplate } = await openSessionWithConsent(CONSENT_AT);
  await extractor.extractTemplate(request, options);
  expect(extractTemplate.mock.calls).toEqual([[request, options]]);
});

it('sends nothing once consent is revoked', async () => {
  const { store, extractor, extractTemplate } = await openSessionWithConsent(CONSENT_AT);
  await store.getState().commit((data) => updateSettings(data, { aiConsentAt: undefined }));
  await expect(extractor.extractTemplate(request, options)).rejects.toThrow(/aiConsentAt/);
  expect(extractTemplate).not.toHaveBeenCalled();
});
