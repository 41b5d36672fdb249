const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_image: 400,
  not_found: 404,
  body_too_large: 413,
  not_a_timesheet: 422,
  model_refused: 422,
  rate_limited: 429,
  // The client never receives this status; it marks the request in the log.
  client_disconnected: 499,
  internal_error: 500,
  model_failed: 502,
  model_answer_invalid: 502,
  daily_cap_reached: 503,
  model_timeout: 504,
} as const;

/** `message` is logged and returned, so it must not quote the request or the model's response. */
export class ApiError extends Error {
  readonly code: keyof typeof STATUS_BY_ERROR_CODE;
  readonly status: number;

  constructor(code: ApiError['code'], message: string) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
