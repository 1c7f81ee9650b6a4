import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { Redis } from 'ioredis';

import { RATE_LIMIT_WINDOW_MS } from '../limits/rateLimit.js';
import { assertErrorResponse } from './support/assertions.js';
import { startCoach, startModel } from './support/coachHarness.js';
import { startRedisProxy } from './support/redisProxy.js';

const REDIS_URL = process.env.REDIS_URL;
const TEST_OPTIONS = { skip: !REDIS_URL && 'REDIS_URL is unset' };
const SECONDS_PER_DAY = 86_400;
const MAX_POLL_COUNT = 80;
const POLL_INTERVAL_MS = 100;

/** Returns server settings with a unique key prefix, whose keys are deleted when test `t` ends. */
function createKeyspace(t) {
  const prefix = `pourwell:test:${randomUUID()}:`;
  const redis = new Redis(REDIS_URL, { retryStrategy: null });
  t.after(async () => {
    const keys = await redis.keys(`${prefix}*`);
    await Promise.all(keys.map((key) => redis.del(key)));
    redis.disconnect();
  });
  return { redis, prefix, environment: { REDIS_URL, COACH_REDIS_PREFIX: prefix } };
}

async function startReplicas(t, model, limits) {
  const keyspace = createKeyspace(t);
  const environment = { ...keyspace.environment, ...limits };
  return {
    ...keyspace,
    first: await startCoach(t, model, environment),
    second: await startCoach(t, model, environment),
  };
}

async function startProxiedCoach(t, model) {
  const { environment } = createKeyspace(t);
  const proxy = await startRedisProxy(t, REDIS_URL);
  const coach = await startCoach(t, model, { ...environment, REDIS_URL: proxy.url });
  return { proxy, coach };
}

/** Returns the first status other than 503, or 503 after MAX_POLL_COUNT requests. */
async function pollUntilAvailable(coach) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const { status } = await coach.post();
    if (status !== 503) return status;
    await sleep(POLL_INTERVAL_MS);
  }
  return 503;
}

describe('replicas with REDIS_URL', () => {
  it('share the rate limit', TEST_OPTIONS, async (t) => {
    const model = await startModel(t);
    const { first, second } = await startReplicas(t, model, { COACH_RATE_LIMIT: '1' });

    const responses = await Promise.all([first.post(), second.post()]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 429]);
  });

  it('share the daily limit', TEST_OPTIONS, async (t) => {
    const model = await startModel(t);
    const { first, second } = await startReplicas(t, model, { COACH_DAILY_LIMIT: '5' });

    await Promise.all(Array.from({ length: 10 }, () => [first.post(), second.post()]).flat());

    assert.equal(model.requests.length, 5);
  });

  it('share the in-flight cap, whose refusals are not counted', TEST_OPTIONS, async (t) => {
    const model = await startModel(t, { mode: 'hold' });
    const limits = { COACH_MAX_IN_FLIGHT: '1', COACH_DAILY_LIMIT: '2' };
    const { first, second } = await startReplicas(t, model, limits);
    const heldResponse = first.post();
    await model.waitForRequests(1);
    model.setBehavior({ mode: 'respond' });

    assertErrorResponse(await second.post(), 503, 'server_busy');
    model.releaseResponses();
    await heldResponse;
    assert.equal((await second.post()).status, 200);
  });

  it('reclaim the expired lease of a crashed replica', TEST_OPTIONS, async (t) => {
    const model = await startModel(t);
    const { first, redis, prefix } = await startReplicas(t, model, { COACH_MAX_IN_FLIGHT: '1' });
    const [nowSec] = await redis.time();
    await redis.zadd(`${prefix}leases`, nowSec * 1000, 'crashed');

    assert.equal((await first.post()).status, 200);
  });
});

describe('the data in Redis', () => {
  async function populateKeyspace(t) {
    const keyspace = createKeyspace(t);
    const coach = await startCoach(t, await startModel(t), keyspace.environment);
    await coach.post();
    return keyspace;
  }

  it('is a daily count, a salt and a salted hash', TEST_OPTIONS, async (t) => {
    const { redis, prefix } = await populateKeyspace(t);
    const salt = await redis.get(`${prefix}salt`);
    const hash = createHmac('sha256', salt).update('127.0.0.1').digest('base64url');

    assert.deepEqual((await redis.keys(`${prefix}*`)).sort(), [
      `${prefix}daily-count`,
      `${prefix}rate:${hash}`,
      `${prefix}salt`,
    ]);
  });

  for (const keyPattern of ['salt', 'rate:*']) {
    it(`expires ${keyPattern} within the rate limit window`, TEST_OPTIONS, async (t) => {
      const { redis, prefix } = await populateKeyspace(t);
      const [key] = await redis.keys(prefix + keyPattern);

      const ttlMs = await redis.pttl(key);

      assert.ok(ttlMs > 0 && ttlMs <= RATE_LIMIT_WINDOW_MS, `ttlMs is ${ttlMs}`);
    });
  }

  it('expires daily-count at the next UTC midnight', TEST_OPTIONS, async (t) => {
    const { redis, prefix } = await populateKeyspace(t);
    const [nowSec] = await redis.time();
    const expected = nowSec - (nowSec % SECONDS_PER_DAY) + SECONDS_PER_DAY;

    assert.equal(await redis.expiretime(`${prefix}daily-count`), expected);
  });
});

describe('a Redis outage', () => {
  it('returns 503 without calling the model when Redis is down', TEST_OPTIONS, async (t) => {
    const model = await startModel(t);
    const { proxy, coach } = await startProxiedCoach(t, model);

    proxy.startOutage();

    assertErrorResponse(await coach.post(), 503, 'limit_store_unavailable');
    assert.equal(model.requests.length, 0);
  });

  it('returns 503 without calling the model when Redis stalls', TEST_OPTIONS, async (t) => {
    const model = await startModel(t);
    const { proxy, coach } = await startProxiedCoach(t, model);

    proxy.stallConnections();

    assertErrorResponse(await coach.post(), 503, 'limit_store_unavailable');
    assert.equal(model.requests.length, 0);
  });

  it('does not discard an answer in flight', TEST_OPTIONS, async (t) => {
    const model = await startModel(t, { mode: 'hold' });
    const { proxy, coach } = await startProxiedCoach(t, model);
    const heldResponse = coach.post();
    await model.waitForRequests(1);

    proxy.startOutage();
    model.releaseResponses();

    assert.equal((await heldResponse).status, 200);
  });

  it('ends without a server restart', TEST_OPTIONS, async (t) => {
    const { proxy, coach } = await startProxiedCoach(t, await startModel(t));
    proxy.startOutage();
    await coach.post();

    proxy.endOutage();

    assert.equal(await pollUntilAvailable(coach), 200);
  });
});
