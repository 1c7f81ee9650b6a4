import { randomUUID } from 'node:crypto';

function getUtcDay() {
  return new Date().toISOString().slice(0, 10);
}

/**
 * Keeps the counters of a single process.
 * @returns {import('./callLease.js').LimitStore}
 */
export function createMemoryLimitStore({ maxInFlight, dailyLimit }) {
  const leaseIds = new Set();
  let usage = { utcDay: getUtcDay(), callCount: 0 };
  let salt = null;

  function discardSalt() {
    salt = null;
  }

  return {
    async getSalt(ttlMs) {
      if (salt === null) {
        salt = randomUUID();
        setTimeout(discardSalt, ttlMs).unref();
      }
      return salt;
    },

    async acquireLease(leaseId) {
      const utcDay = getUtcDay();
      if (utcDay > usage.utcDay) usage = { utcDay, callCount: 0 };
      if (usage.callCount >= dailyLimit) return 'daily_limit_reached';
      if (leaseIds.size >= maxInFlight) return 'server_busy';
      usage.callCount += 1;
      leaseIds.add(leaseId);
      return 'acquired';
    },

    async releaseLease(leaseId) {
      leaseIds.delete(leaseId);
    },
  };
}
