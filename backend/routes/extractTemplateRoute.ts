import type { RequestHandler } from 'express';
import { extractTemplateRequestSchema } from '@contracts/templateExtraction';
import { ApiError } from '../apiError';
import type { LogWriter } from '../logger';
import type { ExtractionService } from '../services/extractionService';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function isBase64Jpeg(imageBase64: string): boolean {
  const bytes = Buffer.from(imageBase64, 'base64');
  // Buffer.from skips invalid characters, so only a round trip detects them.
  const isBase64 = bytes.toString('base64') === imageBase64;
  return isBase64 && bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

export function createExtractTemplateHandler(
  service: ExtractionService,
  writeLog: LogWriter,
): RequestHandler {
  return async (request, response) => {
    const body = extractTemplateRequestSchema.safeParse(request.body);
    if (!body.success) {
      throw new ApiError(
        'invalid_request',
        'body must be JSON with exactly imageBase64 and language (de or en)',
      );
    }
    if (!isBase64Jpeg(body.data.imageBase64)) {
      throw new ApiError('invalid_image', 'imageBase64 must be a base64-encoded JPEG');
    }

    const disconnectController = new AbortController();
    response.on('close', () => disconnectController.abort());
    const startTimeMs = Date.now();
    const template = await service.extractTemplate(body.data, disconnectController.signal);
    writeLog({ event: 'template_extracted', durationMs: Date.now() - startTimeMs });
    response.json(template);
  };
}
