import { isValidQuestion } from '../src/domain/coachQuestion.js';
import { CoachError } from './errors.js';
import { runWithCallLease } from './limits/callLease.js';
import { extractAnswer } from './model/answer.js';
import { buildInstruction } from './model/instruction.js';

const BODY_SCHEMA = {
  type: 'object',
  required: ['method', 'question'],
  additionalProperties: false,
  properties: { method: { type: 'string' }, question: { type: 'string' } },
};

/**
 * Returns a signal that aborts when the client disconnects before the response. Fastify's
 * `request.signal` follows the request stream, which closes as soon as a POST body has been read.
 */
function createDisconnectSignal(response) {
  const controller = new AbortController();
  function abortIfUnanswered() {
    if (!response.writableEnded) controller.abort(new CoachError('client_disconnected'));
  }
  if (response.destroyed) abortIfUnanswered();
  else response.once('close', abortIfUnanswered);
  return controller.signal;
}

/** Registers `POST /coach`. */
export function registerCoachRoute(app, { recipes, modelClient, limitStore, rateLimitHook }) {
  const instructionByMethodName = new Map(
    recipes.map((recipe) => [recipe.name, buildInstruction(recipe)]),
  );

  async function answerQuestion(request, reply) {
    const { method, question } = request.body;
    const instruction = instructionByMethodName.get(method);
    if (!instruction || !isValidQuestion(question)) throw new CoachError('invalid_request');

    const signal = createDisconnectSignal(reply.raw);
    const completion = await runWithCallLease(limitStore, request.log, () =>
      modelClient.requestCompletion({ instruction, question: question.trim(), signal }),
    );
    return { answer: extractAnswer(completion) };
  }

  app.post('/coach', { schema: { body: BODY_SCHEMA }, onRequest: rateLimitHook }, answerQuestion);
}
