import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { startCoachServerProcess } from '../../test/support/coachServerProcess.js';
import { STAND_IN_ANSWER } from '../../test/support/modelStandIn.js';
import { postCoach, startModel } from './support/coachHarness.js';

async function startServer(t, model, environment) {
  const server = await startCoachServerProcess({
    COACH_MODEL_URL: model.url,
    COACH_MODEL: 'test-model',
    ...environment,
  });
  t.after(() => server.stop());
  return server;
}

/** Polls an unknown route, which returns 404 until shutdown begins. */
async function waitForShutdownStart(server) {
  let response;
  do {
    response = await fetch(server.url, { method: 'HEAD' }).catch(() => null);
  } while (response?.status === 404);
}

describe('the server process', () => {
  it('answers a question', async (t) => {
    const server = await startServer(t, await startModel(t));

    assert.deepEqual((await postCoach(server.url)).body, { answer: STAND_IN_ANSWER });
  });

  it('exits with a message that names a missing setting', async (t) => {
    await assert.rejects(startServer(t, await startModel(t), { COACH_MODEL: '' }), {
      message: /exited with code 1: COACH_MODEL is required/,
    });
  });

  it('exits with a message that names REDIS_URL when Redis is unreachable', async (t) => {
    const model = await startModel(t);
    await model.stop();
    const closedPortUrl = `redis://${new URL(model.url).host}`;

    await assert.rejects(startServer(t, model, { REDIS_URL: closedPortUrl }), {
      message: /exited with code 1: REDIS_URL connection failed: ECONNREFUSED/,
    });
  });

  it('drains the request in flight on SIGTERM', { timeout: 60_000 }, async (t) => {
    const model = await startModel(t, { mode: 'hold' });
    const server = await startServer(t, model);
    const heldResponse = postCoach(server.url);
    await model.waitForRequests(1);

    const exitCode = server.stop();
    await waitForShutdownStart(server);
    model.releaseResponses();

    const { status, headers } = await heldResponse;
    assert.deepEqual([status, headers.get('connection')], [200, 'close']);
    assert.equal(await exitCode, 0);
  });
});
