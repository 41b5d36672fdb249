import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../apiError';

const HOUR_MS = 60 * 60 * 1000;

export function createClientRateLimit(hourlyLimit: number): RequestHandler {
  return rateLimit({
    windowMs: HOUR_MS,
    limit: hourlyLimit,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', `client exceeded ${hourlyLimit} requests per hour`)),
  });
}
