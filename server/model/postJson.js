import http from 'node:http';
import https from 'node:https';

const TRANSPORT_BY_PROTOCOL = { 'http:': http, 'https:': https };

/**
 * Posts `body` as JSON and resolves to the response stream. `signal` also aborts that stream.
 * Redirects are not followed, so the body goes only to `url`.
 *
 * Node 20's `fetch` is avoided: it needs about 40 MB more under load, and with `redirect: 'error'`
 * a garbage collection detaches `signal` from the response body.
 *
 * @param {URL} url
 * @returns {Promise<import('node:http').IncomingMessage>}
 */
export function postJson(url, body, { headers, signal }) {
  const options = {
    method: 'POST',
    headers: { ...headers, 'content-type': 'application/json', 'accept-encoding': 'identity' },
    signal,
  };
  return new Promise((resolve, reject) => {
    const request = TRANSPORT_BY_PROTOCOL[url.protocol].request(url, options, resolve);
    request.on('error', reject);
    request.end(JSON.stringify(body));
  });
}
