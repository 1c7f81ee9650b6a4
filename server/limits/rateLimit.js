import { createHmac } from 'node:crypto';

import { fastifyRateLimit, normalizeIP } from '@fastify/rate-limit';

import { CoachError, throwLimitStoreUnavailable } from '../errors.js';

/** Also the lifetime of a salt: no hash can be matched to an address for longer than this. */
export const RATE_LIMIT_WINDOW_MS = 30 * 60 * 1000;

/** Returns an onRequest hook that allows each network `max` requests per window. */
export async function createRateLimitHook(app, { max, limitStore, redis }) {
  async function hashNetwork(request) {
    // normalizeIP reduces an IPv6 address to its /64 network.
    const network = normalizeIP(request.ip);
    const salt = await limitStore.getSalt(RATE_LIMIT_WINDOW_MS);
    return createHmac('sha256', salt).update(network).digest('base64url');
  }

  await app.register(fastifyRateLimit, {
    global: false,
    max,
    timeWindow: RATE_LIMIT_WINDOW_MS,
    keyGenerator: hashNetwork,
    redis,
    nameSpace: 'rate:',
  });
  const countRequest = app.createRateLimit();

  return async function enforceRateLimit(request) {
    const usage = await countRequest(request).catch(throwLimitStoreUnavailable);
    if (usage.isExceeded) {
      throw new CoachError('rate_limited', { retryAfterSec: usage.ttlInSeconds });
    }
  };
}
