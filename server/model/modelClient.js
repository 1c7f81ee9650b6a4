import { json } from 'node:stream/consumers';

import { CoachError } from '../errors.js';
import { postJson } from './postJson.js';

function buildCompletionsUrl(baseUrl) {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/+$/, '')}/chat/completions`;
  return url;
}

function toModelError(error) {
  if (error instanceof CoachError) return error;
  const errorClass = error instanceof SyntaxError ? 'model_invalid_response' : 'model_unreachable';
  return new CoachError(errorClass, { cause: error });
}

/** Creates a client for an OpenAI-compatible chat completions API. It never retries. */
export function createModelClient({ baseUrl, name, apiKey, timeoutMs, maxTokens, maxTokensField }) {
  const url = buildCompletionsUrl(baseUrl);
  const headers = {
    'user-agent': 'pourwell-coach',
    ...(apiKey && { authorization: `Bearer ${apiKey}` }),
  };

  async function postMessages(messages, signal) {
    const body = { model: name, messages, [maxTokensField]: maxTokens };
    const response = await postJson(url, body, { headers, signal });
    if (response.statusCode !== 200) {
      response.destroy();
      throw new CoachError('model_error', { modelStatus: response.statusCode });
    }
    return json(response);
  }

  return {
    /**
     * Returns the parsed response body. The call, including the download of that body, is aborted
     * after `timeoutMs` or when `signal` aborts.
     * @throws {CoachError}
     */
    async requestCompletion({ instruction, question, signal }) {
      const messages = [
        { role: 'system', content: instruction },
        { role: 'user', content: question },
      ];
      signal.throwIfAborted();
      const controller = new AbortController();
      signal.addEventListener('abort', () => controller.abort(signal.reason));
      const timer = setTimeout(() => controller.abort(new CoachError('model_timeout')), timeoutMs);
      try {
        return await postMessages(messages, controller.signal);
      } catch (error) {
        throw toModelError(controller.signal.reason ?? error);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
