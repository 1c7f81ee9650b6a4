import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assertErrorResponse } from './support/assertions.js';
import { collectStatuses, startCoach, startModel } from './support/coachHarness.js';

describe('the in-flight cap', () => {
  it('returns 503 while COACH_MAX_IN_FLIGHT calls are running', async (t) => {
    const model = await startModel(t, { mode: 'hold' });
    const coach = await startCoach(t, model, { COACH_MAX_IN_FLIGHT: '2' });
    const heldResponses = [coach.post(), coach.post()];
    await model.waitForRequests(2);

    const response = await coach.post();
    model.releaseResponses();
    await Promise.all(heldResponses);

    assertErrorResponse(response, 503, 'server_busy');
    assert.equal(model.requests.length, 2);
  });

  const releaseCases = [
    ['an answer', {}, 200],
    ['a model error', { status: 500 }, 502],
  ];
  for (const [name, behavior, expectedStatus] of releaseCases) {
    it(`admits the next call after ${name}`, async (t) => {
      const model = await startModel(t, behavior);
      const coach = await startCoach(t, model, { COACH_MAX_IN_FLIGHT: '1' });
      await coach.post();

      assert.equal((await coach.post()).status, expectedStatus);
    });
  }

  it('admits the next call after a client disconnects', async (t) => {
    const model = await startModel(t, { mode: 'hold' });
    const coach = await startCoach(t, model, { COACH_MAX_IN_FLIGHT: '1' });
    const controller = new AbortController();
    const abortedResponse = coach.post({ signal: controller.signal });
    await model.waitForRequests(1);
    controller.abort();
    await Promise.allSettled([abortedResponse, model.requests[0].outcome]);
    model.setBehavior({ mode: 'respond' });

    assert.equal((await coach.post()).status, 200);
  });
});

describe('the daily limit', () => {
  it('returns 503 past COACH_DAILY_LIMIT', async (t) => {
    const coach = await startCoach(t, await startModel(t), { COACH_DAILY_LIMIT: '1' });
    await coach.post();

    assertErrorResponse(await coach.post(), 503, 'daily_limit_reached');
  });

  it('admits exactly COACH_DAILY_LIMIT of many concurrent calls', async (t) => {
    const model = await startModel(t);
    const coach = await startCoach(t, model, { COACH_DAILY_LIMIT: '5' });

    await Promise.all(Array.from({ length: 20 }, () => coach.post()));

    assert.equal(model.requests.length, 5);
  });

  it('counts a call that the model failed', async (t) => {
    const model = await startModel(t, { status: 500 });
    const coach = await startCoach(t, model, { COACH_DAILY_LIMIT: '1' });

    assert.deepEqual(await collectStatuses(coach, [{}, {}]), [502, 503]);
  });

  it('does not count an invalid request', async (t) => {
    const coach = await startCoach(t, await startModel(t), { COACH_DAILY_LIMIT: '1' });
    const invalidRequest = { body: { method: 'V60', question: '' } };

    assert.deepEqual(await collectStatuses(coach, [invalidRequest, {}]), [400, 200]);
  });

  it('does not count a rate-limited request', async (t) => {
    const coach = await startCoach(t, await startModel(t), {
      COACH_DAILY_LIMIT: '2',
      COACH_RATE_LIMIT: '1',
      COACH_TRUSTED_PROXIES: '127.0.0.1',
    });
    const otherNetworkRequest = { headers: { 'x-forwarded-for': '192.0.2.1' } };

    assert.deepEqual(await collectStatuses(coach, [{}, {}, otherNetworkRequest]), [200, 429, 200]);
  });

  it('does not count a request refused by the in-flight cap', async (t) => {
    const model = await startModel(t, { mode: 'hold' });
    const coach = await startCoach(t, model, { COACH_DAILY_LIMIT: '2', COACH_MAX_IN_FLIGHT: '1' });
    const heldResponse = coach.post();
    await model.waitForRequests(1);
    const refusedResponse = await coach.post();
    model.setBehavior({ mode: 'respond' });
    model.releaseResponses();
    await heldResponse;

    assert.deepEqual([refusedResponse.status, (await coach.post()).status], [503, 200]);
  });
});
