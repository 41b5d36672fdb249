import type { ErrorRequestHandler } from 'express';
import { ApiError } from '../apiError';
import type { LogWriter } from '../logger';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  // The message of any other error may quote the photo or the API key.
  const errorName = error instanceof Error ? error.name : typeof error;
  return new ApiError('internal_error', `unexpected ${errorName}`);
}

export function createErrorHandler(writeLog: LogWriter): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express identifies an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const { status, code, message } = convertToApiError(error);
    writeLog({ event: 'request_failed', status, code, message });
    response.status(status).json({ error: { code, message } });
  };
}
