import { json, type RequestHandler } from 'express';
import { ApiError } from '../apiError';

const MAX_BODY_BYTES = 4 * 1024 * 1024;
const jsonParser = json({ limit: MAX_BODY_BYTES, inflate: false });

/** Replaces the parser's errors, which quote the body and therefore the photo. */
export const parseJsonBody: RequestHandler = (request, response, next) => {
  jsonParser(request, response, (error?: { type?: string }) => {
    if (!error) {
      next();
    } else if (error.type === 'entity.too.large') {
      next(new ApiError('body_too_large', `body exceeds ${MAX_BODY_BYTES} bytes`));
    } else {
      next(new ApiError('invalid_request', 'body must be complete, uncompressed JSON'));
    }
  });
};
