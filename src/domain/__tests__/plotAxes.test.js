import * as fc from 'fast-check';

import { METHODS } from '../../data/methods.js';
import { createRatioAxis, createTimeAxis, createWeightAxis, fitRange } from '../plotAxes.js';

function listLabels({ ticks, formatTick }) {
  return ticks.map((tick) => formatTick(tick));
}

function isReadable(axis) {
  const { ticks, min, max } = axis;
  const isInside = (tick) => tick >= min - 1e-9 && tick <= max + 1e-9;
  return (
    ticks.length >= 1 &&
    ticks.length <= 5 &&
    ticks.every(isInside) &&
    new Set(listLabels(axis)).size === ticks.length
  );
}

test.each([
  [createTimeAxis, 0, 180, ['0:00', '1:00', '2:00', '3:00']],
  [createTimeAxis, 43_200, 72_000, ['12 h', '14 h', '16 h', '18 h', '20 h']],
  [createWeightAxis, 0, 250, ['0 g', '100 g', '200 g']],
  [createRatioAxis, 14.5, 17.5, ['1:15.0', '1:16.0', '1:17.0']],
])('%p from %d to %d has the labels %j', (createAxis, min, max, expected) => {
  expect(listLabels(createAxis({ min, max }))).toEqual(expected);
});

test.each([
  ['totalTimeSec', createTimeAxis, fc.nat(604_800)],
  ['ratio', createRatioAxis, fc.integer({ min: 1, max: 20_000 }).map((tenths) => tenths / 10)],
])(
  'any logged values around a method’s %s give 1 to 5 distinct ticks in range',
  (field, createAxis, value) => {
    const targets = fc.constantFrom(...METHODS.map((method) => method[field]));
    const property = fc.property(fc.array(value), targets, (values, target) =>
      isReadable(createAxis(fitRange(values, target))),
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  },
);

test.each([[[]], [[28]], [[19, 24, 31, 36, 90]]])(
  'the range for %j has a margin around the values and the target',
  (values) => {
    const { min, max } = fitRange(values, 28);
    expect(min).toBeLessThan(Math.min(28, ...values));
    expect(max).toBeGreaterThan(Math.max(28, ...values));
  },
);

test('one outlier among 1,000 values does not stretch the range', () => {
  const values = Array.from({ length: 999 }, (_, index) => 20 + (index % 20));
  expect(fitRange([...values, 604_800], 28).max).toBeLessThan(50);
});
