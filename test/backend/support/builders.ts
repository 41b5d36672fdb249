import type { ExtractTemplateRequest, TemplateLayout } from '@contracts/templateExtraction';

export const LAYOUT: TemplateLayout = {
  columns: [
    { key: 'date', label: 'Datum' },
    { key: 'description', label: 'Tätigkeit' },
    { key: 'total', label: 'Stunden' },
  ],
  headerFields: ['Name', 'Monat'],
  orientation: 'landscape',
};

/** The image has the JPEG signature, followed by filler bytes. */
export function buildRequest(imageByteCount = 300): ExtractTemplateRequest {
  const bytes = Buffer.alloc(imageByteCount, 'photo');
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return { imageBase64: bytes.toString('base64'), language: 'de' };
}

export function buildAnswer(overrides: object = {}): string {
  return JSON.stringify({ isTimesheet: true, ...LAYOUT, ...overrides });
}

export function buildCompletion({
  content = buildAnswer(),
  refusal = null,
  finishReason = 'stop',
}: { content?: string | null; refusal?: string | null; finishReason?: string } = {}) {
  return {
    choices: [{ finish_reason: finishReason, message: { role: 'assistant', content, refusal } }],
  };
}
