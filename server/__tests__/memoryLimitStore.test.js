import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createMemoryLimitStore } from '../limits/memoryLimitStore.js';

const LIMITS = { maxInFlight: 10, dailyLimit: 1 };
const SALT_TTL_MS = 1000;

describe('createMemoryLimitStore', () => {
  it('resets the daily count at UTC midnight', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-01T23:59:59.999Z') });
    const store = createMemoryLimitStore(LIMITS);
    await store.acquireLease('first');

    assert.equal(await store.acquireLease('second'), 'daily_limit_reached');
    t.mock.timers.tick(1);
    assert.equal(await store.acquireLease('third'), 'acquired');
  });

  it('keeps the daily count when the clock moves back a day', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-03-02T00:00:01Z') });
    const store = createMemoryLimitStore(LIMITS);
    await store.acquireLease('first');

    t.mock.timers.setTime(Date.parse('2027-03-01T23:59:59Z'));

    assert.equal(await store.acquireLease('second'), 'daily_limit_reached');
  });

  it('keeps a salt for exactly its lifetime', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const store = createMemoryLimitStore(LIMITS);
    const firstSalt = await store.getSalt(SALT_TTL_MS);

    t.mock.timers.tick(SALT_TTL_MS - 1);
    assert.equal(await store.getSalt(SALT_TTL_MS), firstSalt);
    t.mock.timers.tick(1);
    assert.notEqual(await store.getSalt(SALT_TTL_MS), firstSalt);
  });
});
