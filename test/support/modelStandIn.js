import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const STAND_IN_ANSWER = 'Grind one step finer and keep everything else the same.';

const DRIP_INTERVAL_MS = 20;

/**
 * @typedef {object} ModelBehavior
 * @property {'respond'|'hold'|'drip'|'disconnect'} [mode] `respond` answers after `delayMs`, `hold`
 *   answers on `releaseResponses()`, `drip` sends an endless body one byte at a time, and
 *   `disconnect` closes the socket.
 * @property {number} [delayMs]
 * @property {string|null} [content] The completion's `message.content`.
 * @property {string} [finishReason] The completion's `finish_reason`.
 * @property {number} [status]
 * @property {Record<string, string>} [headers] Additional response headers.
 * @property {string} [rawBody] Replaces the completion.
 */
const DEFAULT_BEHAVIOR = {
  mode: 'respond',
  delayMs: 0,
  content: STAND_IN_ANSWER,
  finishReason: 'stop',
  status: 200,
};

function sendCompletion(response, { status, headers, rawBody, content, finishReason }) {
  const completion = {
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  };
  response.writeHead(status, { 'content-type': 'application/json', ...headers });
  response.end(rawBody ?? JSON.stringify(completion));
}

function sendDelayedCompletion(response, behavior) {
  const timer = setTimeout(() => sendCompletion(response, behavior), behavior.delayMs);
  response.once('close', () => clearTimeout(timer));
}

function sendEndlessBody(response, { status }) {
  response.writeHead(status, { 'content-type': 'application/json' });
  const timer = setInterval(() => response.write(' '), DRIP_INTERVAL_MS);
  response.once('close', () => clearInterval(timer));
}

/**
 * Starts a stand-in for an OpenAI-compatible API on a free loopback port.
 * @param {ModelBehavior} [initialBehavior]
 */
export async function startModelStandIn(initialBehavior = {}) {
  const requests = [];
  const heldResponses = [];
  const events = new EventEmitter();
  let currentBehavior = { ...DEFAULT_BEHAVIOR, ...initialBehavior };

  const handlerByMode = {
    respond: sendDelayedCompletion,
    hold: (response, behavior) => heldResponses.push({ response, behavior }),
    drip: sendEndlessBody,
    disconnect: (response) => response.destroy(),
  };

  function handleRequest({ method, url, headers }, body, response) {
    const outcome = new Promise((resolve) => {
      response.once('close', () => resolve(response.writableEnded ? 'completed' : 'aborted'));
    });
    requests.push({ method, path: url, headers, body, outcome });
    handlerByMode[currentBehavior.mode](response, currentBehavior);
    events.emit('request');
  }

  const server = createServer((request, response) => {
    json(request).then(
      (body) => handleRequest(request, body, response),
      () => response.writeHead(400).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    /** The value for COACH_MODEL_URL. */
    url: `http://127.0.0.1:${server.address().port}/v1`,

    /** `{ method, path, headers, body, outcome: Promise<'completed'|'aborted'> }` for each. */
    requests,

    /** Replaces the behavior for later requests. Omitted properties return to their defaults. */
    setBehavior(behavior = {}) {
      currentBehavior = { ...DEFAULT_BEHAVIOR, ...behavior };
    },

    async waitForRequests(requestCount) {
      while (requests.length < requestCount) await once(events, 'request');
    },

    releaseResponses() {
      for (const { response, behavior } of heldResponses.splice(0)) {
        sendCompletion(response, behavior);
      }
    },

    async stop() {
      if (!server.listening) return;
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
