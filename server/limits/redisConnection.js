import { once } from 'node:events';

import { Redis } from 'ioredis';

import { ConfigError } from '../errors.js';

/** A request sends four commands, which must fit between the model's timeout and the app's. */
const COMMAND_TIMEOUT_MS = 500;

/**
 * Connects to Redis for the lifetime of `app`. After a later disconnection the client reconnects
 * by itself, and its commands reject at once in the meantime.
 * @throws {ConfigError} If the first connection fails.
 */
export async function connectRedis(app, { url, keyPrefix }) {
  const redis = new Redis(url, {
    keyPrefix,
    commandTimeout: COMMAND_TIMEOUT_MS,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
  });
  redis.on('error', (error) => {
    app.log.error({ causeCode: error.code ?? error.name }, 'Redis connection failed');
  });

  try {
    await once(redis, 'ready');
  } catch (error) {
    redis.disconnect();
    throw new ConfigError(`REDIS_URL connection failed: ${error.code ?? error.message}`);
  }
  app.addHook('onClose', async () => redis.disconnect());
  return redis;
}
