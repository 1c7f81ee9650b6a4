import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MAX_QUESTION_LENGTH } from '../../src/domain/limits.js';
import { loadRecipes } from '../recipes.js';
import { assertErrorResponse } from './support/assertions.js';
import { collectStatuses, startCoach, startModel, VALID_BODY } from './support/coachHarness.js';

const MAX_BODY_BYTES = 16_000;

describe('a valid request', () => {
  it('can name any of the 25 methods', async (t) => {
    const coach = await startCoach(t, await startModel(t));
    const recipes = await loadRecipes();
    const requests = recipes.map(({ name }) => ({ body: { ...VALID_BODY, method: name } }));

    assert.deepEqual(await collectStatuses(coach, requests), Array(25).fill(200));
  });

  const cases = [
    ['500 characters', { method: 'V60', question: 'a'.repeat(MAX_QUESTION_LENGTH) }],
    ['500 astral code points', { method: 'V60', question: '🫘'.repeat(MAX_QUESTION_LENGTH) }],
    ['500 padded characters', { method: 'V60', question: ` ${'a'.repeat(MAX_QUESTION_LENGTH)}\n` }],
    ['exactly 16 kB', JSON.stringify(VALID_BODY).padEnd(MAX_BODY_BYTES)],
  ];
  for (const [name, body] of cases) {
    it(`can hold ${name}`, async (t) => {
      const coach = await startCoach(t, await startModel(t));

      assert.equal((await coach.post({ body })).status, 200);
    });
  }
});

describe('an invalid request never reaches the model', () => {
  const cases = [
    ['an unknown method', { ...VALID_BODY, method: 'Teapot' }],
    ['a method id in place of its name', { ...VALID_BODY, method: 'v60' }],
    ['a prototype property as the method', { ...VALID_BODY, method: 'constructor' }],
    ['an extra field', { ...VALID_BODY, deviceId: 'abc' }],
    ['a missing method', { question: 'Why?' }],
    ['a missing question', { method: 'V60' }],
    ['a number as the question', { ...VALID_BODY, question: 42 }],
    ['null as the question', { ...VALID_BODY, question: null }],
    ['an array as the method', { ...VALID_BODY, method: ['V60'] }],
    ['a blank question', { ...VALID_BODY, question: ' \n\t' }],
    ['501 characters', { ...VALID_BODY, question: 'a'.repeat(MAX_QUESTION_LENGTH + 1) }],
    ['an array as the body', [VALID_BODY]],
    ['null as the body', 'null'],
    ['malformed JSON', '{"method":'],
    ['an empty body', ''],
  ];
  for (const [name, body] of cases) {
    it(`returns 400 for ${name}`, async (t) => {
      const model = await startModel(t);
      const coach = await startCoach(t, model);

      assertErrorResponse(await coach.post({ body }), 400, 'invalid_request');
      assert.equal(model.requests.length, 0);
    });
  }

  it('returns 413 for a body over 16 kB', async (t) => {
    const model = await startModel(t);
    const coach = await startCoach(t, model);
    const body = JSON.stringify(VALID_BODY).padEnd(MAX_BODY_BYTES + 1);

    assertErrorResponse(await coach.post({ body }), 413, 'body_too_large');
    assert.equal(model.requests.length, 0);
  });

  it('returns 415 for a form body', async (t) => {
    const model = await startModel(t);
    const coach = await startCoach(t, model);
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };

    assertErrorResponse(await coach.post({ headers }), 415, 'unsupported_media_type');
    assert.equal(model.requests.length, 0);
  });

  it('returns 404 for GET /coach', async (t) => {
    const coach = await startCoach(t, await startModel(t));

    const response = await fetch(`${coach.url}/coach`);

    assertErrorResponse({ status: response.status, body: await response.json() }, 404, 'not_found');
  });
});
