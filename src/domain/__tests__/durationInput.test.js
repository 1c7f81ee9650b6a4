import * as fc from 'fast-check';

import { parseBrewTime } from '../durationInput.js';
import { formatClock, formatDuration } from '../format.js';

const WEEK_SEC = 604_800;

test.each([
  ['2:45', 165],
  ['165', 165],
  [' 02:45 ', 165],
  ['２：４５', 165],
  [':28', 28],
  ['28s', 28],
  ['28 seconds', 28],
  ['2m45', 165],
  ['2 min 45 s', 165],
  ['2,5 min', 150],
  ['90:00', 5400],
  ['16 h', 57_600],
  ['16 Hours', 57_600],
  ['16:05:00', 57_900],
  ['604800', WEEK_SEC],
  ['', null],
])('%j is %p seconds', (text, value) => {
  expect(parseBrewTime(text)).toEqual({ value });
});

test.each(['2.45', '2,45'])('%j is ambiguous', (text) => {
  expect(parseBrewTime(text)).toEqual({ error: expect.stringContaining('ambiguous') });
});

test.each(['2:5', '2:60', '2:', '2 45', '-30', '1h30', 'min', 'abc'])('%j gets a hint', (text) => {
  expect(parseBrewTime(text)).toEqual({ error: expect.stringContaining('m:ss') });
});

test.each(['604801', '169 h'])('%j exceeds 7 days', (text) => {
  expect(parseBrewTime(text)).toEqual({ error: expect.stringContaining('7 days') });
});

test.each([formatClock, formatDuration])('the output of %p parses back', (format) => {
  const property = fc.property(
    fc.nat(WEEK_SEC),
    (totalSec) => parseBrewTime(format(totalSec)).value === totalSec,
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
