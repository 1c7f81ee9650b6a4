import { parseAnswerBlocks } from '../answerBlocks.js';

test('each line that is not blank becomes a paragraph or a list item', () => {
  expect(parseAnswerBlocks('Try this:\r\n\r\n  - Grind finer.\r\n2) Taste.\n')).toEqual([
    { marker: null, text: 'Try this:' },
    { marker: '•', text: 'Grind finer.' },
    { marker: '2.', text: 'Taste.' },
  ]);
});

test.each([
  ['* Stir', '•'],
  ['• Stir', '•'],
  ['10. Stir', '10.'],
])('%j has the marker %j', (line, marker) => {
  expect(parseAnswerBlocks(line)).toEqual([{ marker, text: 'Stir' }]);
});

test.each([
  '1.5 g more coffee',
  '1:16 is a good start',
  '-2 °C is enough',
  '**Finer** is slower',
  '# Heading',
  '<b>Stir</b>',
  '[Guide](https://example.com)',
])('%j stays plain text', (text) => {
  expect(parseAnswerBlocks(text)).toEqual([{ marker: null, text }]);
});
