import { randomUUID } from 'node:crypto';

import { COACH_TIMEOUT_MS } from '../../src/domain/limits.js';

const SALT_KEY = 'salt';
const LEASES_KEY = 'leases';
const DAILY_COUNT_KEY = 'daily-count';

/** Longer than any model call. It frees the leases of a replica that crashed. */
const LEASE_TTL_MS = COACH_TIMEOUT_MS;

// Leases are a sorted set scored by expiry time. The script reads the clock of Redis, so the
// replicas' clocks need not agree.
const ACQUIRE_LEASE_SCRIPT = `
  local leasesKey, dailyCountKey = KEYS[1], KEYS[2]
  local leaseId, leaseTtlMs = ARGV[1], tonumber(ARGV[2])
  local maxInFlight, dailyLimit = tonumber(ARGV[3]), tonumber(ARGV[4])
  local secondsPerDay = 86400

  local time = redis.call('TIME')
  local nowMs = time[1] * 1000 + math.floor(time[2] / 1000)
  local nextUtcMidnightSec = (math.floor(time[1] / secondsPerDay) + 1) * secondsPerDay

  if tonumber(redis.call('GET', dailyCountKey) or 0) >= dailyLimit then
    return 'daily_limit_reached'
  end
  redis.call('ZREMRANGEBYSCORE', leasesKey, '-inf', nowMs)
  if redis.call('ZCARD', leasesKey) >= maxInFlight then
    return 'server_busy'
  end

  redis.call('INCR', dailyCountKey)
  redis.call('EXPIREAT', dailyCountKey, nextUtcMidnightSec)
  redis.call('ZADD', leasesKey, nowMs + leaseTtlMs, leaseId)
  redis.call('PEXPIRE', leasesKey, leaseTtlMs)
  return 'acquired'
`;

/**
 * Keeps the counters and the salt in Redis, where all replicas share them.
 * @returns {import('./callLease.js').LimitStore}
 */
export function createRedisLimitStore(redis, { maxInFlight, dailyLimit }) {
  redis.defineCommand('acquireLease', { numberOfKeys: 2, lua: ACQUIRE_LEASE_SCRIPT });

  return {
    async getSalt(ttlMs) {
      const newSalt = randomUUID();
      const existingSalt = await redis.set(SALT_KEY, newSalt, 'PX', ttlMs, 'NX', 'GET');
      return existingSalt ?? newSalt;
    },

    acquireLease(leaseId) {
      const keys = [LEASES_KEY, DAILY_COUNT_KEY];
      return redis.acquireLease(...keys, leaseId, LEASE_TTL_MS, maxInFlight, dailyLimit);
    },

    async releaseLease(leaseId) {
      await redis.zrem(LEASES_KEY, leaseId);
    },
  };
}
