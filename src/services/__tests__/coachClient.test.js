import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readStreamText } from 'node:stream/consumers';

import { createCoachClient } from '../coachClient.js';

const QUESTION = 'Why is my café "sour"? ☕';
const LOGIN_PAGE = '<html><body>Sign in to Wi-Fi</body></html>';

let server;
let serverUrl;

/** Starts an ask and resolves once the server has received it. */
async function startAsk(url = serverUrl) {
  const requestEvent = once(server, 'request');
  const resultPromise = Promise.allSettled([createCoachClient(url).ask('V60', QUESTION)]).then(
    ([result]) => result,
  );
  const [request, response] = await requestEvent;
  return { request, response, body: await readStreamText(request), resultPromise };
}

/** Completes one ask with the given response. Resolves to the request and the settled ask. */
async function completeAsk({
  status = 200,
  headers,
  responseBody = '{"answer":"Grind finer."}',
  url,
} = {}) {
  const { request, response, body, resultPromise } = await startAsk(url);
  response.writeHead(status, { 'Content-Type': 'application/json', ...headers }).end(responseBody);
  return { request, body, ...(await resultPromise) };
}

function closeServer() {
  server.closeAllConnections();
  return new Promise((resolve) => server.close(resolve));
}

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  serverUrl = `http://127.0.0.1:${server.address().port}`;
});

afterEach(async () => {
  jest.useRealTimers();
  await closeServer();
});

describe('the request', () => {
  test('has exactly method and question', async () => {
    expect(JSON.parse((await completeAsk()).body)).toEqual({ method: 'V60', question: QUESTION });
  });

  test.each([
    ['', '/coach'],
    ['/', '/coach'],
    ['/api', '/api/coach'],
  ])('for the base path %j is a POST to %s', async (basePath, url) => {
    const { request } = await completeAsk({ url: serverUrl + basePath });
    expect([request.method, request.url]).toEqual(['POST', url]);
  });

  test('has no cookie or identifying header, even after the server sets a cookie', async () => {
    await completeAsk({ headers: { 'Set-Cookie': 'id=1' } });
    const { request } = await completeAsk();
    expect(request.headers).toEqual({
      accept: 'application/json',
      'accept-encoding': expect.any(String),
      'accept-language': 'en',
      connection: expect.any(String),
      'content-length': expect.any(String),
      'content-type': 'application/json',
      host: new URL(serverUrl).host,
      'user-agent': 'Pourwell',
    });
  });
});

describe('the response', () => {
  test('resolves to the trimmed answer', async () => {
    const { value } = await completeAsk({ responseBody: '{"answer":" Use 93 °C.\\n"}' });
    expect(value).toBe('Use 93 °C.');
  });

  test.each([
    [400, 'badResponse'],
    [500, 'badResponse'],
    [502, 'badResponse'],
    [429, 'busy'],
    [503, 'busy'],
    [504, 'timeout'],
  ])('with status %d rejects with %s', async (status, code) => {
    expect((await completeAsk({ status })).reason).toMatchObject({ code });
  });

  test.each([200, 511])('of a Wi-Fi login page with status %d is a badResponse', async (status) => {
    const { reason } = await completeAsk({
      status,
      headers: { 'Content-Type': 'text/html' },
      responseBody: LOGIN_PAGE,
    });
    expect(reason).toMatchObject({ code: 'badResponse' });
  });

  test.each([
    '',
    'null',
    '{}',
    '{"answer":""}',
    '{"answer":" \\n"}',
    '{"answer":42}',
    '{"answer":"Gri',
  ])('%j is a badResponse', async (responseBody) => {
    expect((await completeAsk({ responseBody })).reason).toMatchObject({ code: 'badResponse' });
  });

  test.each([
    [4000, 'fulfilled'],
    [4001, 'rejected'],
  ])('with an answer of %d characters is %s', async (length, expectedStatus) => {
    const responseBody = JSON.stringify({ answer: 'x'.repeat(length) });
    expect((await completeAsk({ responseBody })).status).toBe(expectedStatus);
  });
});

describe('the 20 s timeout', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }),
  );

  test('does not affect an answer just before it', async () => {
    const { response, resultPromise } = await startAsk();
    jest.advanceTimersByTime(19_999);
    response.end('{"answer":"Grind finer."}');
    expect((await resultPromise).value).toBe('Grind finer.');
  });

  test('rejects and closes the connection', async () => {
    const { response, resultPromise } = await startAsk();
    const closeEvent = once(response, 'close');
    jest.advanceTimersByTime(20_000);
    await closeEvent;
    expect((await resultPromise).reason).toMatchObject({ code: 'timeout' });
  });
});

test('a refused connection rejects with offline', async () => {
  await closeServer();
  await expect(createCoachClient(serverUrl).ask('V60', QUESTION)).rejects.toMatchObject({
    code: 'offline',
  });
});
