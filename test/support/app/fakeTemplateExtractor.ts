import {
  extractTemplateResponseSchema,
  type ExtractTemplateRequest,
} from '@contracts/templateExtraction';

import type { TemplateExtractor } from '@/services/templateExtractor';

export type ExtractorMode = 'ok' | 'slow' | 'refuse' | 'garbage';

export const EXTRACTION_TIMEOUT_MS = 30_000;

const DETECTED_LAYOUT = {
  columns: [
    { key: 'date', label: 'Tag' },
    { key: 'start', label: 'Kommen' },
    { key: 'end', label: 'Gehen' },
    { key: 'total', label: 'Stunden' },
  ],
  headerFields: ['Berater', 'Kostenstelle'],
  orientation: 'landscape',
  sourceModel: 'test-model',
};

/** Fails as the HTTP client does: by timeout, by status, or on validating the body. */
export function createFakeTemplateExtractor(mode: ExtractorMode = 'ok') {
  const requests: ExtractTemplateRequest[] = [];
  const extractor: TemplateExtractor = {
    async extractTemplate(request, { signal }) {
      requests.push(request);
      if (mode === 'refuse') throw new Error('POST /extract-template returned status 422');
      if (mode === 'slow') {
        await new Promise((_resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
          setTimeout(() => reject(new Error('The request timed out')), EXTRACTION_TIMEOUT_MS);
        });
      }
      return extractTemplateResponseSchema.parse(
        mode === 'garbage' ? { columns: 'none' } : DETECTED_LAYOUT,
      );
    },
  };
  return { ...extractor, requests };
}
