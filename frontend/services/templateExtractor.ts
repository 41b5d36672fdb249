import type {
  ExtractTemplateRequest,
  ExtractTemplateResponse,
} from '@contracts/templateExtraction';

export interface TemplateExtractor {
  /** Detects the layout of a photographed form. Rejects on every failure, and when `signal` aborts. */
  extractTemplate(
    request: ExtractTemplateRequest,
    options: { signal: AbortSignal },
  ): Promise<ExtractTemplateResponse>;
}
