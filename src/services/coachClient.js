import axios from 'axios';

import { CodedError } from '../domain/CodedError.js';
import { COACH_TIMEOUT_MS, MAX_ANSWER_LENGTH } from '../domain/limits.js';
import { isWithinLength } from '../domain/text.js';

/**
 * @typedef {object} CoachClient
 * @property {(method: string, question: string) => Promise<string>} ask Resolves to the answer.
 *   Rejects with a CodedError whose code is `offline`, `timeout`, `busy` or `badResponse`.
 */

const ERROR_CODES_BY_STATUS = { 429: 'busy', 503: 'busy', 504: 'timeout' };

// The platform defaults for these headers reveal the OS version and the user's languages.
const FIXED_HEADERS = {
  Accept: 'application/json',
  'Accept-Language': 'en',
  'User-Agent': 'Pourwell',
};

function getErrorCode(error, deadlineSignal) {
  if (deadlineSignal.aborted) return 'timeout';
  if (!error.response) return 'offline';
  return ERROR_CODES_BY_STATUS[error.response.status] ?? 'badResponse';
}

async function postQuestion(serverUrl, body) {
  // Android can report the native timeout as a network error. An abort signal is unambiguous.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), COACH_TIMEOUT_MS);
  try {
    return await axios.post('/coach', body, {
      baseURL: serverUrl,
      headers: FIXED_HEADERS,
      signal: deadline.signal,
      withCredentials: false,
    });
  } catch (error) {
    const code = getErrorCode(error, deadline.signal);
    throw new CodedError(code, `POST /coach failed: ${error.message}`);
  } finally {
    clearTimeout(timer);
  }
}

/** @returns {CoachClient} */
export function createCoachClient(serverUrl) {
  return {
    async ask(method, question) {
      const response = await postQuestion(serverUrl, { method, question });
      const answer = typeof response.data?.answer === 'string' ? response.data.answer.trim() : '';
      if (answer === '' || !isWithinLength(answer, MAX_ANSWER_LENGTH)) {
        throw new CodedError(
          'badResponse',
          `Response field "answer" must be a string of 1 to ${MAX_ANSWER_LENGTH} characters.`,
        );
      }
      return answer;
    },
  };
}
