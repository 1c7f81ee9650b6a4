import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertErrorResponse } from './support/assertions.js';
import { collectStatuses, startCoach, startModel } from './support/coachHarness.js';

describe('the rate limit', () => {
  it('returns 429 past COACH_RATE_LIMIT without calling the model', async (t) => {
    const model = await startModel(t);
    const coach = await startCoach(t, model, { COACH_RATE_LIMIT: '2' });
    await coach.post();
    await coach.post();

    assertErrorResponse(await coach.post(), 429, 'rate_limited');
    assert.equal(model.requests.length, 2);
  });

  it('sends Retry-After with a 429', async (t) => {
    const coach = await startCoach(t, await startModel(t), { COACH_RATE_LIMIT: '1' });
    await coach.post();

    assert.match((await coach.post()).headers.get('retry-after'), /^[1-9]\d*$/);
  });
});

// The addresses are from the documentation ranges and appear only as header values.
describe("the rate limit's network key", () => {
  const SHARED = [200, 429];
  const SEPARATE = [200, 200];
  const cases = [
    {
      name: 'ignores X-Forwarded-For by default',
      trustedProxies: '',
      forwardedFor: ['192.0.2.1', '192.0.2.2'],
      expected: SHARED,
    },
    {
      name: 'ignores X-Forwarded-For from a peer that is not the trusted proxy',
      trustedProxies: '127.0.0.2',
      forwardedFor: ['192.0.2.1', '192.0.2.2'],
      expected: SHARED,
    },
    {
      name: 'separates the clients of a trusted proxy',
      forwardedFor: ['192.0.2.1', '192.0.2.2'],
      expected: SEPARATE,
    },
    {
      name: 'ignores addresses that the client prepends',
      forwardedFor: ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1'],
      expected: SHARED,
    },
    {
      name: 'groups the addresses of one IPv6 /64',
      forwardedFor: ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
      expected: SHARED,
    },
    {
      name: 'separates different IPv6 /64 networks',
      forwardedFor: ['2001:db8:0:1::1', '2001:db8:0:2::1'],
      expected: SEPARATE,
    },
    {
      name: 'groups an IPv4-mapped address with its IPv4 form',
      forwardedFor: ['192.0.2.1', '::ffff:192.0.2.1'],
      expected: SHARED,
    },
  ];
  for (const { name, trustedProxies = '127.0.0.1', forwardedFor, expected } of cases) {
    it(name, async (t) => {
      const coach = await startCoach(t, await startModel(t), {
        COACH_RATE_LIMIT: '1',
        COACH_TRUSTED_PROXIES: trustedProxies,
      });
      const requests = forwardedFor.map((value) => ({ headers: { 'x-forwarded-for': value } }));

      assert.deepEqual(await collectStatuses(coach, requests), expected);
    });
  }
});
