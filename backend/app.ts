import express, { type Express } from 'express';
import { EXTRACT_TEMPLATE_PATH } from '@contracts/templateExtraction';
import { ApiError } from './apiError';
import { createModelClient } from './clients/modelClient';
import type { BackendConfig } from './config';
import type { LogWriter } from './logger';
import { createClientRateLimit } from './middleware/clientRateLimit';
import { createErrorHandler } from './middleware/errorHandler';
import { parseJsonBody } from './middleware/parseJsonBody';
import { createExtractTemplateHandler } from './routes/extractTemplateRoute';
import { createDailyQuota } from './services/dailyQuota';
import { createExtractionService } from './services/extractionService';

export function createApp(config: BackendConfig, writeLog: LogWriter): Express {
  const extractionService = createExtractionService(
    createModelClient(config),
    createDailyQuota(config.DAILY_REQUEST_CAP),
  );

  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.post(
    EXTRACT_TEMPLATE_PATH,
    // Runs before the parser, so that a limited client's body is never buffered.
    createClientRateLimit(config.HOURLY_CLIENT_LIMIT),
    parseJsonBody,
    createExtractTemplateHandler(extractionService, writeLog),
  );
  app.use(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });
  app.use(createErrorHandler(writeLog));
  return app;
}
