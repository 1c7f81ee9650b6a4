import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MAX_ANSWER_LENGTH } from '../../src/domain/limits.js';
import { extractAnswer } from '../model/answer.js';

function buildCompletion(content, finishReason = 'stop') {
  return { choices: [{ message: { content }, finish_reason: finishReason }] };
}

describe('extractAnswer on a complete answer', () => {
  const strippedCases = [
    ['a think block', '<think>Sour means\nunder-extracted.</think>\nGrind finer.'],
    ['several think blocks', '<think>a</think>Grind <THINK>b</THINK>finer.'],
    ['a think block without an opening tag', 'It is sour.</think>Grind finer.'],
    ['a think block without a closing tag', 'Grind finer.<think>Or maybe'],
    ['bold', '**Grind** __finer__.'],
    ['italics', '*Grind* _finer_.'],
    ['bold italics', '***Grind*** ___finer___.'],
    ['nested emphasis', '**Grind *finer***.'],
  ];
  for (const [name, content] of strippedCases) {
    it(`strips ${name}`, () => {
      assert.equal(extractAnswer(buildCompletion(content)), 'Grind finer.');
    });
  }

  const unchangedCases = [
    ['list markers', '* Rinse\n* Bloom\n- Pour\n1. Swirl'],
    ['multiplication signs', 'Use 15 * 16 * 2, or 15*16*2.'],
    ['underscores inside words', 'Set pre_infusion_time to 5.'],
    ['a last line without a full stop', 'Try this.\n- Grind finer'],
  ];
  for (const [name, content] of unchangedCases) {
    it(`keeps ${name}`, () => {
      assert.equal(extractAnswer(buildCompletion(content)), content);
    });
  }

  it('keeps the bullet of an emphasized list item', () => {
    assert.equal(extractAnswer(buildCompletion('* **Grind:** *finer*')), '* Grind: finer');
  });
});

describe('extractAnswer on a cut-off answer', () => {
  const cases = [
    ['a partial sentence', 'Grind finer. Then pour mo', 'Grind finer.'],
    ['a whole last sentence', 'Is it sour? Grind finer!', 'Is it sour? Grind finer!'],
    ['a decimal number', 'Grind finer. Keep 1:16.7 and', 'Grind finer.'],
    ['a partial decimal number', 'Grind finer. Keep 1:16.', 'Grind finer.'],
    ['a sentence that ends in a number', 'Use 1:16. Then', 'Use 1:16.'],
    ['a list number', '1. Grind finer.\n2. Pour mo', '1. Grind finer.'],
    ['an abbreviation', 'Grind finer. Go hotter, e.g. 96', 'Grind finer.'],
    ['a closing bracket', 'Grind finer. (One click.) Then', 'Grind finer. (One click.)'],
    ['a full-width full stop', '細かく挽く。次に', '細かく挽く。'],
  ];
  for (const [name, content, expected] of cases) {
    it(`ends at the last whole sentence given ${name}`, () => {
      assert.equal(extractAnswer(buildCompletion(content, 'length')), expected);
    });
  }

  it('keeps the whole sentences that fit in MAX_ANSWER_LENGTH', () => {
    const sentence = 'Grind finer. ';
    const expected = sentence.repeat(Math.floor(MAX_ANSWER_LENGTH / sentence.length)).trim();

    assert.equal(extractAnswer(buildCompletion(sentence.repeat(1000))), expected);
  });
});

describe('extractAnswer on an unusable completion', () => {
  const cases = [
    ['null content', buildCompletion(null), 'model_empty_answer'],
    ['blank content', buildCompletion(' \n'), 'model_empty_answer'],
    ['only reasoning', buildCompletion('<think>It is sour. So', 'length'), 'model_empty_answer'],
    ['no whole sentence', buildCompletion('Grind a lit', 'length'), 'model_empty_answer'],
    ['filtered content', buildCompletion('Grind.', 'content_filter'), 'model_filtered'],
    ['a refusal', { choices: [{ message: { content: null, refusal: 'No.' } }] }, 'model_filtered'],
    ['non-string content', buildCompletion(42), 'model_invalid_response'],
    ['no choices', { error: { message: 'Overloaded' } }, 'model_invalid_response'],
    ['a null body', null, 'model_invalid_response'],
  ];
  for (const [name, completion, errorClass] of cases) {
    it(`throws ${errorClass} for ${name}`, () => {
      assert.throws(() => extractAnswer(completion), { errorClass });
    });
  }
});
