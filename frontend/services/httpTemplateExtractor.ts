import {
  EXTRACT_TEMPLATE_PATH,
  extractTemplateResponseSchema,
} from '@contracts/templateExtraction';
import type { TemplateExtractor } from './templateExtractor';

/** An empty `backendUrl` means the same origin. `timeoutMs` covers the upload and the response body. */
export function createHttpTemplateExtractor(
  backendUrl: string,
  timeoutMs = 30_000,
): TemplateExtractor {
  const endpointUrl = backendUrl.replace(/\/+$/, '') + EXTRACT_TEMPLATE_PATH;

  return {
    async extractTemplate({ imageBase64, language }, { signal }) {
      if (signal.aborted) throw new Error('signal was aborted before the request was sent');

      // React Native has neither AbortSignal.timeout nor AbortSignal.any.
      const controller = new AbortController();
      const abortRequest = () => controller.abort();
      const timeoutId = setTimeout(abortRequest, timeoutMs);
      signal.addEventListener('abort', abortRequest);

      try {
        const response = await fetch(endpointUrl, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ imageBase64, language }),
          credentials: 'omit',
          signal: controller.signal,
        });
        if (response.status !== 200) {
          throw new Error(`POST ${EXTRACT_TEMPLATE_PATH} returned status ${response.status}`);
        }
        return extractTemplateResponseSchema.parse(await response.json());
      } finally {
        clearTimeout(timeoutId);
        signal.removeEventListener('abort', abortRequest);
      }
    },
  };
}
