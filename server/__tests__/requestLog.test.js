import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { startCoach, startModel } from './support/coachHarness.js';

const LOGGER_FIELDS = ['level', 'time', 'pid', 'hostname', 'reqId'];

/** Returns the request record without the logger's own fields and the variable latency. */
async function getLoggedOutcome(coach) {
  const record = await coach.log.waitForRequestRecord();
  const omittedFields = [...LOGGER_FIELDS, 'latencyMs'];
  return Object.fromEntries(Object.entries(record).filter(([key]) => !omittedFields.includes(key)));
}

describe('the request log', () => {
  it('holds one record per answer, with only its status and latency', async (t) => {
    const coach = await startCoach(t, await startModel(t));
    const startupRecordCount = coach.log.records.length;

    await coach.post();
    await coach.log.waitForRequestRecord();

    assert.deepEqual(coach.log.records.slice(startupRecordCount).map(Object.keys), [
      [...LOGGER_FIELDS, 'status', 'latencyMs'],
    ]);
  });

  const failureCases = [
    {
      name: 'a malformed body',
      body: '{"question": private',
      expected: {
        status: 400,
        errorClass: 'invalid_request',
        causeCode: 'FST_ERR_CTP_INVALID_JSON_BODY',
      },
    },
    {
      name: 'a model error',
      behavior: { status: 401, rawBody: 'Bad key private' },
      expected: { status: 502, errorClass: 'model_error', modelStatus: 401 },
    },
    {
      name: 'a malformed model response',
      behavior: { rawBody: 'private' },
      expected: { status: 502, errorClass: 'model_invalid_response', causeCode: 'SyntaxError' },
    },
    {
      name: 'a closed model connection',
      behavior: { mode: 'disconnect' },
      expected: { status: 502, errorClass: 'model_unreachable', causeCode: 'ECONNRESET' },
    },
  ];
  for (const { name, body, behavior, expected } of failureCases) {
    it(`holds only the classification of ${name}`, async (t) => {
      const coach = await startCoach(t, await startModel(t, behavior));

      await coach.post({ body });

      assert.deepEqual(await getLoggedOutcome(coach), expected);
    });
  }

  it('omits the URL of an unknown route', async (t) => {
    const coach = await startCoach(t, await startModel(t));

    await fetch(`${coach.url}/private?question=private`);
    await coach.log.waitForRequestRecord();

    assert.doesNotMatch(JSON.stringify(coach.log.records), /private/);
  });

  it('records a client disconnection as 499', async (t) => {
    const model = await startModel(t, { mode: 'hold' });
    const coach = await startCoach(t, model);
    const controller = new AbortController();
    const response = coach.post({ signal: controller.signal });
    await model.waitForRequests(1);

    controller.abort();

    await assert.rejects(response, { name: 'AbortError' });
    assert.deepEqual(await getLoggedOutcome(coach), {
      status: 499,
      errorClass: 'client_disconnected',
    });
  });
});
