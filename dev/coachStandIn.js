import { CodedError } from '../src/domain/CodedError.js';
import { COACH_TIMEOUT_MS } from '../src/domain/limits.js';
import { createCoachClient } from '../src/services/coachClient.js';
import { sleep } from './sleep.js';

const ANSWER_DELAY_MS = 700;

function createSampleAnswer(method) {
  return [
    `Sample answer, not from an AI model. For ${method}, change one thing at a time:`,
    '- If it tastes sour, grind one step finer.',
    '- If it tastes bitter, grind one step coarser.',
    '- Keep the dose and the water the same, then taste again.',
  ].join('\n');
}

/**
 * Answers according to `coachMode`, or forwards to the real client if a server address is set.
 *
 * @returns {import('../src/services/coachClient.js').CoachClient}
 */
export function createCoachStandIn(standInStore) {
  return {
    async ask(method, question) {
      standInStore.setState({ lastCoachRequestBody: JSON.stringify({ method, question }) });
      const { coachServerUrl, readConfig } = standInStore.getState();
      if (coachServerUrl !== '') return createCoachClient(coachServerUrl).ask(method, question);

      const { coachMode } = await readConfig();
      if (coachMode === 'offline') throw new CodedError('offline', 'coachMode is offline.');
      await sleep(coachMode === 'timeout' ? COACH_TIMEOUT_MS : ANSWER_DELAY_MS);
      if (coachMode === 'timeout') throw new CodedError('timeout', 'coachMode is timeout.');
      if (coachMode === 'fail') throw new CodedError('badResponse', 'coachMode is fail.');
      return createSampleAnswer(method);
    },
  };
}
