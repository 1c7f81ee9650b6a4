import { EventEmitter, once } from 'node:events';

import { startModelStandIn } from '../../../test/support/modelStandIn.js';
import { buildApp } from '../../app.js';
import { loadConfig } from '../../config.js';

export const VALID_BODY = { method: 'V60', question: 'Why does my coffee taste sour?' };

/** Sends `POST /coach` to `baseUrl`. A string `body` is sent as it is. */
export async function postCoach(baseUrl, { body = VALID_BODY, headers, signal } = {}) {
  const response = await fetch(`${baseUrl}/coach`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    signal,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** Starts a model stand-in that stops when the test `t` ends. */
export async function startModel(t, behavior) {
  const model = await startModelStandIn(behavior);
  t.after(() => model.stop());
  return model;
}

function createLogRecorder() {
  const records = [];
  const events = new EventEmitter();
  const findRequestRecord = () => records.find((record) => 'status' in record);
  return {
    records,
    write(line) {
      records.push(JSON.parse(line));
      events.emit('record');
    },
    async waitForRequestRecord() {
      while (!findRequestRecord()) await once(events, 'record');
      return findRequestRecord();
    },
  };
}

/** Starts the server in this process, on a free loopback port, until the test `t` ends. */
export async function startCoach(t, model, environment = {}) {
  const config = loadConfig({
    COACH_MODEL_URL: model.url,
    COACH_MODEL: 'test-model',
    ...environment,
  });
  const log = createLogRecorder();
  const app = await buildApp(config, log);
  t.after(() => {
    app.server.closeAllConnections();
    return app.close();
  });
  const url = await app.listen({ host: config.host, port: 0 });
  return { url, log, post: (options) => postCoach(url, options) };
}

/** Sends one request for each of `optionsList`, in sequence, and returns the statuses. */
export async function collectStatuses(coach, optionsList) {
  const statuses = [];
  for (const options of optionsList) statuses.push((await coach.post(options)).status);
  return statuses;
}
