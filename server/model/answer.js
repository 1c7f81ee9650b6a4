import { MAX_ANSWER_LENGTH } from '../../src/domain/limits.js';
import { CoachError } from '../errors.js';
import { stripEmphasis, stripThinkBlocks } from './plainText.js';
import { truncateToLastSentence } from './sentences.js';

/**
 * Returns the plain-text answer in a chat completion, at most MAX_ANSWER_LENGTH characters long.
 * @throws {CoachError} If `completion` is malformed, filtered or holds no usable text.
 */
export function extractAnswer(completion) {
  const choice = completion?.choices?.[0];
  if (!choice) throw new CoachError('model_invalid_response');
  if (choice.finish_reason === 'content_filter' || choice.message?.refusal) {
    throw new CoachError('model_filtered');
  }
  const content = choice.message?.content ?? '';
  if (typeof content !== 'string') throw new CoachError('model_invalid_response');

  const text = stripEmphasis(stripThinkBlocks(content)).trim();
  const isCutOff = choice.finish_reason === 'length' || text.length > MAX_ANSWER_LENGTH;
  const answer = isCutOff ? truncateToLastSentence(text.slice(0, MAX_ANSWER_LENGTH)) : text;
  if (answer === '') throw new CoachError('model_empty_answer');
  return answer;
}
