import * as fc from 'fast-check';

import { computeRatio, formatRatio } from '../ratio.js';

/** Rounds `water / coffee` half up to one decimal in integer arithmetic. */
function computeExactRatio(coffee, water) {
  return Number((20n * BigInt(water) + BigInt(coffee)) / (2n * BigInt(coffee))) / 10;
}

test.each([
  [15, 250, '1:16.7'],
  [18.5, 300.5, '1:16.2'],
  [18, 36, '1:2.0'],
  [20, 333, '1:16.7'],
  [20, 23, '1:1.2'],
  [100, 10, '1:0.1'],
])('%d g to %d g is %s', (coffeeG, waterG, expected) => {
  expect(formatRatio(computeRatio({ coffeeG, waterG }))).toBe(expected);
});

test('every exact half up to 1:30 rounds up, for weights in steps of 0.1 g', () => {
  const halves = [];
  for (let coffeeDg = 10; coffeeDg <= 1000; coffeeDg += 1) {
    for (let twentieths = 1; twentieths < 600; twentieths += 2) {
      const waterDg = (coffeeDg * twentieths) / 20;
      if (Number.isInteger(waterDg)) {
        halves.push({
          coffeeG: coffeeDg / 10,
          waterG: waterDg / 10,
          expected: (twentieths + 1) / 20,
        });
      }
    }
  }
  expect(halves.length).toBeGreaterThan(10_000);
  expect(halves.filter((half) => computeRatio(half) !== half.expected)).toEqual([]);
});

test('the ratio equals integer arithmetic for weights in steps of 0.01 g', () => {
  const property = fc.property(
    fc.integer({ min: 100, max: 10_000 }),
    fc.integer({ min: 1000, max: 200_000 }),
    (coffeeCg, waterCg) =>
      computeRatio({ coffeeG: coffeeCg / 100, waterG: waterCg / 100 }) ===
      computeExactRatio(coffeeCg, waterCg),
  );
  fc.assert(property, { seed: 1, numRuns: 5000 });
});
