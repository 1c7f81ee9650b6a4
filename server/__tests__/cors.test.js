import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { startCoach, startModel } from './support/coachHarness.js';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const ALLOW_ORIGIN_HEADER = 'access-control-allow-origin';

function sendPreflight(coach, origin) {
  return fetch(`${coach.url}/coach`, {
    method: 'OPTIONS',
    headers: { origin, 'access-control-request-method': 'POST' },
  });
}

describe('CORS', () => {
  it('is off by default', async (t) => {
    const coach = await startCoach(t, await startModel(t));

    const { headers } = await sendPreflight(coach, PREVIEW_ORIGIN);

    assert.equal(headers.get(ALLOW_ORIGIN_HEADER), null);
  });

  it('allows COACH_CORS_ORIGIN', async (t) => {
    const coach = await startCoach(t, await startModel(t), { COACH_CORS_ORIGIN: PREVIEW_ORIGIN });

    const { status, headers } = await sendPreflight(coach, PREVIEW_ORIGIN);

    assert.deepEqual([status, headers.get(ALLOW_ORIGIN_HEADER)], [204, PREVIEW_ORIGIN]);
  });

  it('allows no other origin', async (t) => {
    const coach = await startCoach(t, await startModel(t), { COACH_CORS_ORIGIN: PREVIEW_ORIGIN });

    const { headers } = await sendPreflight(coach, 'http://localhost:9999');

    assert.equal(headers.get(ALLOW_ORIGIN_HEADER), null);
  });

  it('lets the allowed origin read a 429', async (t) => {
    const coach = await startCoach(t, await startModel(t), {
      COACH_CORS_ORIGIN: PREVIEW_ORIGIN,
      COACH_RATE_LIMIT: '1',
    });
    await coach.post();

    const { status, headers } = await coach.post({ headers: { origin: PREVIEW_ORIGIN } });

    assert.deepEqual([status, headers.get(ALLOW_ORIGIN_HEADER)], [429, PREVIEW_ORIGIN]);
  });
});
