import { CoachError, toCoachError } from './errors.js';

/** Answers every failure with `{ error: errorClass }` and exposes it as `request.coachError`. */
export function registerErrorHandler(app) {
  app.decorateRequest('coachError', null);

  app.setErrorHandler((error, request, reply) => {
    request.coachError = toCoachError(error);
    const { statusCode, errorClass, retryAfterSec } = request.coachError;
    if (retryAfterSec !== undefined) reply.header('retry-after', retryAfterSec);
    reply.code(statusCode).send({ error: errorClass });
  });

  app.setNotFoundHandler(() => {
    throw new CoachError('not_found');
  });
}
