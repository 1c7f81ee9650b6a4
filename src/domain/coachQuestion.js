import { MAX_QUESTION_LENGTH } from './limits.js';
import { isWithinLength } from './text.js';

export function isValidQuestion(text) {
  const question = text.trim();
  return question !== '' && isWithinLength(question, MAX_QUESTION_LENGTH);
}
