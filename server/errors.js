const STATUS_BY_ERROR_CLASS = {
  invalid_request: 400,
  not_found: 404,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  client_disconnected: 499,
  internal_error: 500,
  model_unreachable: 502,
  model_error: 502,
  model_invalid_response: 502,
  model_empty_answer: 502,
  model_filtered: 502,
  server_busy: 503,
  daily_limit_reached: 503,
  limit_store_unavailable: 503,
  model_timeout: 504,
};

const ERROR_CLASS_BY_FASTIFY_STATUS = {
  400: 'invalid_request',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

/** A failed request. `errorClass` is the only part that the client receives. */
export class CoachError extends Error {
  /**
   * @param {string} errorClass A key of STATUS_BY_ERROR_CLASS.
   * @param {{cause?: Error, modelStatus?: number, retryAfterSec?: number}} [details]
   */
  constructor(errorClass, { cause, modelStatus, retryAfterSec } = {}) {
    super(errorClass, { cause });
    this.name = 'CoachError';
    this.errorClass = errorClass;
    this.statusCode = STATUS_BY_ERROR_CLASS[errorClass];
    this.modelStatus = modelStatus;
    this.retryAfterSec = retryAfterSec;
  }
}

/** A setting that prevents startup. The message names the variable and never holds its value. */
export class ConfigError extends Error {
  name = 'ConfigError';
}

/** Classifies any error raised while handling a request. */
export function toCoachError(error) {
  if (error instanceof CoachError) return error;
  const errorClass = ERROR_CLASS_BY_FASTIFY_STATUS[error.statusCode] ?? 'internal_error';
  return new CoachError(errorClass, { cause: error });
}

/** Rejection handler that fails closed: a request that cannot be counted is refused. */
export function throwLimitStoreUnavailable(cause) {
  throw new CoachError('limit_store_unavailable', { cause });
}
