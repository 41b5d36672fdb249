import type { TemplateExtractor } from '@/services/templateExtractor';

import type { AppStore } from './appStore';

/** Returns an extractor that rejects, without a request, unless the stored settings hold consent. */
export function requireConsent(extractor: TemplateExtractor, store: AppStore): TemplateExtractor {
  return {
    async extractTemplate(request, options) {
      if (!store.getState().data.settings.aiConsentAt) {
        throw new Error('settings.aiConsentAt is not set, so the photo was not sent');
      }
      return extractor.extractTemplate(request, options);
    },
  };
}
