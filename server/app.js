import cors from '@fastify/cors';
import { fastify, LogController } from 'fastify';

import { registerCoachRoute } from './coachRoute.js';
import { registerConnectionDraining } from './connectionDraining.js';
import { registerErrorHandler } from './errorHandler.js';
import { createMemoryLimitStore } from './limits/memoryLimitStore.js';
import { createRateLimitHook } from './limits/rateLimit.js';
import { connectRedis } from './limits/redisConnection.js';
import { createRedisLimitStore } from './limits/redisLimitStore.js';
import { createModelClient } from './model/modelClient.js';
import { loadRecipes } from './recipes.js';
import { registerRequestLog } from './requestLog.js';

const MAX_BODY_BYTES = 16_000;
const REQUEST_UPLOAD_TIMEOUT_MS = 10_000;
const UPLOAD_CHECK_INTERVAL_MS = 1000;

/**
 * Builds the Fastify instance without listening.
 * @param {object} config The result of `loadConfig`.
 * @param {{write: (line: string) => void}} [logStream] Receives one JSON line per log record.
 */
export async function buildApp(config, logStream = process.stdout) {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    http: {
      headersTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
      connectionsCheckingInterval: UPLOAD_CHECK_INTERVAL_MS,
    },
    trustProxy: config.trustedProxies,
    // By default Fastify drops unknown fields and coerces types; both must be rejected.
    ajv: { customOptions: { removeAdditional: false, coerceTypes: false } },
    logger: { stream: logStream },
    // Fastify's own request records hold the client's address and the URL.
    logController: new LogController({ disableRequestLogging: true }),
  });

  registerRequestLog(app);
  registerErrorHandler(app);
  registerConnectionDraining(app);
  if (config.corsOrigin) {
    await app.register(cors, { origin: [config.corsOrigin], methods: ['POST'] });
  }

  const { limits } = config;
  const redis = config.redis.url ? await connectRedis(app, config.redis) : undefined;
  const limitStore = redis ? createRedisLimitStore(redis, limits) : createMemoryLimitStore(limits);

  registerCoachRoute(app, {
    recipes: await loadRecipes(),
    modelClient: createModelClient(config.model),
    limitStore,
    rateLimitHook: await createRateLimitHook(app, { max: limits.rateLimit, limitStore, redis }),
  });
  return app;
}
