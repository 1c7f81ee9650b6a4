import { hasGrinderSetting, stepGrinderSetting } from '../grindNote.js';

test.each([
  ['22 clicks', -1, '21 clicks'],
  ['Setting 9', 1, 'Setting 10'],
  ['2.9', 1, '3.0'],
  ['2,5 turns', -1, '2,4 turns'],
  ['0', -1, '0'],
  ['C40, 22 clicks', 1, 'C40, 23 clicks'],
  ['1Zpresso 5.5', -1, '1Zpresso 5.4'],
])('%j stepped by %d is %j', (grindNote, direction, expected) => {
  expect(hasGrinderSetting(grindNote)).toBe(true);
  expect(stepGrinderSetting(grindNote, direction)).toBe(expected);
});

test.each(['', 'Medium-fine', 'C40 medium', '20-22 clicks', '1.5.0', '2.125'])(
  '%j has no single setting',
  (grindNote) => {
    expect(hasGrinderSetting(grindNote)).toBe(false);
  },
);

test('a step that would exceed 80 characters changes nothing', () => {
  const grindNote = ' 9'.padStart(80, 'x');
  expect(stepGrinderSetting(grindNote, 1)).toBe(grindNote);
});
