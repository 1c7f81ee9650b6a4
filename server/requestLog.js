import { CoachError } from './errors.js';

/** Returns the code or type of the innermost cause. Its message could quote a body or a key. */
function getRootCauseCode(error) {
  return error.cause instanceof Error ? getRootCauseCode(error.cause) : (error.code ?? error.name);
}

function logRequest(request, reply) {
  const error = reply.raw.writableEnded
    ? request.coachError
    : new CoachError('client_disconnected');
  const status = error?.statusCode ?? reply.statusCode;
  const level = status >= 500 ? 'error' : 'info';
  request.log[level]({
    status,
    latencyMs: Math.round(reply.elapsedTime),
    errorClass: error?.errorClass,
    causeCode: error?.cause && getRootCauseCode(error.cause),
    modelStatus: error?.modelStatus,
  });
}

/** Logs one record per request, with no question, answer, URL, header or address. */
export function registerRequestLog(app) {
  app.addHook('onRequest', async (request, reply) => {
    // Unlike the onResponse hook, `close` also fires when the client disconnects.
    reply.raw.once('close', () => logRequest(request, reply));
  });
}
