import { z } from 'zod';
import {
  templateLayoutSchema,
  type ExtractTemplateRequest,
  type ExtractTemplateResponse,
} from '@contracts/templateExtraction';
import { ApiError } from '../apiError';
import type { ModelClient } from '../clients/modelClient';
import type { DailyQuota } from './dailyQuota';
import { buildExtractionPrompt } from './extractionPrompt';

export interface ExtractionService {
  extractTemplate(
    request: ExtractTemplateRequest,
    signal: AbortSignal,
  ): Promise<ExtractTemplateResponse>;
}

const answerSchema = z.discriminatedUnion('isTimesheet', [
  z.object({ isTimesheet: z.literal(false) }),
  templateLayoutSchema.extend({ isTimesheet: z.literal(true) }),
]);

export function createExtractionService(
  modelClient: ModelClient,
  dailyQuota: DailyQuota,
): ExtractionService {
  return {
    async extractTemplate(request, signal) {
      if (!dailyQuota.tryConsume()) {
        throw new ApiError(
          'daily_cap_reached',
          'daily request cap is reached; it resets at 00:00 UTC',
        );
      }

      const answer = answerSchema.safeParse(
        await modelClient.requestAnswer(buildExtractionPrompt(request), signal),
      );
      if (!answer.success) {
        throw new ApiError('model_answer_invalid', 'model answer does not match the layout schema');
      }

      if (!answer.data.isTimesheet)
        throw new ApiError('not_a_timesheet', 'image does not show a timesheet');

      const { columns, headerFields, orientation } = answer.data;
      return { columns, headerFields, orientation, sourceModel: modelClient.modelId };
    },
  };
}
