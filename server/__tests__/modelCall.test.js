import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildInstruction } from '../model/instruction.js';
import { loadRecipes } from '../recipes.js';
import { assertErrorResponse } from './support/assertions.js';
import { startCoach, startModel } from './support/coachHarness.js';

/** Sends one ask and returns the request that the model received. */
async function captureModelRequest(t, { environment, ...requestOptions } = {}) {
  const model = await startModel(t);
  const coach = await startCoach(t, model, environment);
  await coach.post(requestOptions);
  return model.requests[0];
}

describe('the request to the model', () => {
  it("holds the method's instruction, and the question only in the user message", async (t) => {
    const chemex = (await loadRecipes()).find((recipe) => recipe.name === 'Chemex');

    const request = await captureModelRequest(t, {
      body: { method: 'Chemex', question: ' Why does it stall? ' },
    });

    assert.deepEqual(request.body, {
      model: 'test-model',
      messages: [
        { role: 'system', content: buildInstruction(chemex) },
        { role: 'user', content: 'Why does it stall?' },
      ],
      max_tokens: 600,
    });
  });

  const urlCases = [
    ['', '/v1/chat/completions'],
    ['/', '/v1/chat/completions'],
    ['?api-version=1', '/v1/chat/completions?api-version=1'],
  ];
  for (const [suffix, expectedPath] of urlCases) {
    it(`goes to ${expectedPath} when COACH_MODEL_URL ends in /v1${suffix}`, async (t) => {
      const model = await startModel(t);
      const coach = await startCoach(t, model, { COACH_MODEL_URL: model.url + suffix });

      await coach.post();

      assert.equal(model.requests[0].path, expectedPath);
    });
  }

  it('carries COACH_MODEL_KEY as a bearer token', async (t) => {
    const request = await captureModelRequest(t, { environment: { COACH_MODEL_KEY: 'test-key' } });

    assert.equal(request.headers.authorization, 'Bearer test-key');
  });

  it('has no Authorization header without COACH_MODEL_KEY', async (t) => {
    const request = await captureModelRequest(t);

    assert.equal(request.headers.authorization, undefined);
  });

  it("forwards none of the client's headers", async (t) => {
    const headers = { cookie: 'id=private', 'user-agent': 'private', 'x-forwarded-for': 'private' };

    const request = await captureModelRequest(t, { headers });

    assert.doesNotMatch(JSON.stringify(request.headers), /private/);
  });

  it('puts the token limit only in COACH_MAX_TOKENS_FIELD', async (t) => {
    const { body } = await captureModelRequest(t, {
      environment: { COACH_MAX_TOKENS: '900', COACH_MAX_TOKENS_FIELD: 'max_completion_tokens' },
    });

    assert.deepEqual([body.max_completion_tokens, body.max_tokens], [900, undefined]);
  });

  it('is aborted when the client disconnects', { timeout: 60_000 }, async (t) => {
    const model = await startModel(t, { mode: 'hold' });
    const coach = await startCoach(t, model);
    const controller = new AbortController();
    // With timers frozen, the model timeout cannot be the cause of the abort.
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const response = coach.post({ signal: controller.signal });
    await model.waitForRequests(1);

    controller.abort();

    await assert.rejects(response, { name: 'AbortError' });
    assert.equal(await model.requests[0].outcome, 'aborted');
  });
});

describe("the model's response", () => {
  it('is returned as a plain-text answer and nothing else', async (t) => {
    const model = await startModel(t, {
      content: '<think>Sour.</think>Grind **finer**. Then po',
      finishReason: 'length',
    });
    const coach = await startCoach(t, model);

    const { status, body } = await coach.post();

    assert.deepEqual({ status, body }, { status: 200, body: { answer: 'Grind finer.' } });
  });

  const failureCases = [
    ['a 401 that quotes the key', { status: 401, rawBody: 'Bad key test-key' }, 'model_error'],
    ['a 429', { status: 429 }, 'model_error'],
    ['a 500', { status: 500 }, 'model_error'],
    ['a 500 with an endless body', { status: 500, mode: 'drip' }, 'model_error'],
    ['a redirect', { status: 307, headers: { location: '/v2' } }, 'model_error'],
    ['a closed connection', { mode: 'disconnect' }, 'model_unreachable'],
    ['an HTML page', { rawBody: '<html>Sign in</html>' }, 'model_invalid_response'],
    ['null content', { content: null }, 'model_empty_answer'],
    ['filtered content', { finishReason: 'content_filter' }, 'model_filtered'],
  ];
  for (const [name, behavior, errorClass] of failureCases) {
    it(`becomes 502 ${errorClass} for ${name}, without a retry`, async (t) => {
      const model = await startModel(t, behavior);
      const coach = await startCoach(t, model, { COACH_MODEL_KEY: 'test-key' });

      assertErrorResponse(await coach.post(), 502, errorClass);
      assert.equal(model.requests.length, 1);
    });
  }

  const timeoutCases = [
    ['never starts', 'hold'],
    ['drips without end', 'drip'],
  ];
  for (const [name, mode] of timeoutCases) {
    it(`becomes 504 when it ${name}`, async (t) => {
      const model = await startModel(t, { mode });
      const coach = await startCoach(t, model, { COACH_MODEL_TIMEOUT_MS: '200' });

      assertErrorResponse(await coach.post(), 504, 'model_timeout');
    });
  }
});
