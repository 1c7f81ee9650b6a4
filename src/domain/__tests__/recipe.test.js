import * as fc from 'fast-check';

import { getMethod, METHODS } from '../../data/methods.js';
import { parseDose } from '../dose.js';
import { buildRecipe, getParameters, isSteepStep } from '../recipe.js';

function scaleMethod(method, coffeeText) {
  const { dose } = parseDose(method, 'coffeeG', coffeeText);
  return buildRecipe(method, { ...getParameters(method), ...dose });
}

function listTargets({ steps }) {
  return steps.map((step) => step.targetWaterG).filter((targetG) => targetG !== null);
}

const methodAndDose = fc.constantFrom(...METHODS).chain(({ id, doseRangeG: { min, max } }) =>
  fc.tuple(
    fc.constant(id),
    fc.integer({ min: min * 10, max: max * 10 }).map((coffeeDg) => String(coffeeDg / 10)),
  ),
);

function assertForAnyDose(assertRecipe) {
  const property = fc.property(methodAndDose, ([methodId, coffeeText]) => {
    const method = getMethod(methodId);
    assertRecipe(scaleMethod(method, coffeeText), method);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('a V60 with 17,3 g scales the bloom, the targets and the text', () => {
  const recipe = scaleMethod(getMethod('v60'), '17,3');
  expect(recipe).toMatchObject({ coffeeG: 17.3, waterG: 288, bloomWaterG: 58 });
  expect([...new Set(listTargets(recipe))]).toEqual([58, 115, 173, 230, 288]);
  expect(recipe.steps[0].text).toContain('58 g');
  expect(recipe.preparation.join()).toContain('17.3 g');
});

test('the default parameters reproduce the weights of every method', () => {
  const listWeights = (source) => [source.bloomWaterG, source.ingredients, listTargets(source)];
  expect(METHODS.map((method) => listWeights(buildRecipe(method)))).toEqual(
    METHODS.map(listWeights),
  );
});

test('with the parameters of a log entry, targets follow its water and not its coffee', () => {
  const parameters = { coffeeG: 15, waterG: 300, tempC: 92, grindNote: '22 clicks' };
  const recipe = buildRecipe(getMethod('v60'), parameters);
  expect(recipe).toMatchObject({ ...parameters, ratio: 20 });
  expect([...new Set(listTargets(recipe))]).toEqual([60, 120, 180, 240, 300]);
});

test('a log entry with no temperature keeps the temperature of the method', () => {
  const parameters = { coffeeG: 18, waterG: 36, tempC: null, grindNote: '' };
  expect(buildRecipe(getMethod('espresso'), parameters).tempC).toBe(93);
});

test.each(['17.6', '17.8'])('with %s g, a bloom over ice is what its step adds', (coffeeText) => {
  const { bloomWaterG, steps } = scaleMethod(getMethod('japanese-iced'), coffeeText);
  expect(bloomWaterG).toBe(steps[1].targetWaterG - steps[0].targetWaterG);
});

test.each([
  [1800, false],
  [1801, true],
  [null, false],
])('a step of %p seconds is a steep: %p', (durationSec, expected) => {
  expect(isSteepStep({ durationSec })).toBe(expected);
});

describe('for any method and dose', () => {
  test('the last target equals waterG', () => {
    assertForAnyDose((recipe) => expect(listTargets(recipe).at(-1)).toBe(recipe.waterG));
  });

  test('targets never decrease', () => {
    assertForAnyDose((recipe) => {
      expect(listTargets(recipe)).toEqual(
        listTargets(recipe).sort((first, second) => first - second),
      );
    });
  });

  test('the added weights sum to waterG', () => {
    assertForAnyDose(({ steps, waterG }) => {
      expect(steps.reduce((sum, step) => sum + step.addedWaterG, 0)).toBeCloseTo(waterG);
    });
  });

  test('every weight is within 1 g of its exact proportion', () => {
    const listWeights = (source) => [
      source.bloomWaterG ?? 0,
      ...listTargets(source),
      ...source.ingredients.map(({ weightG }) => weightG),
    ];
    assertForAnyDose((recipe, method) => {
      const scaledWeights = listWeights(recipe);
      const errorsG = listWeights(method).map((weightG, index) =>
        Math.abs((weightG * recipe.waterG) / method.waterG - scaledWeights[index]),
      );
      expect(Math.max(...errorsG)).toBeLessThan(1);
    });
  });

  test('temperatures, times and counts in the text do not scale', () => {
    const listConstants = ({ tempC, bloomSec, totalTimeSec, steps }) => [
      [tempC, bloomSec, totalTimeSec],
      steps.map(({ durationSec, text }) => [durationSec, text.replace(/[\d.]+ g\b/g, '')]),
    ];
    assertForAnyDose((recipe, method) => {
      expect(listConstants(recipe)).toEqual(listConstants(buildRecipe(method)));
    });
  });

  test('the text has no placeholder, missing value or unrounded number', () => {
    assertForAnyDose(({ preparation, steps }) => {
      const texts = [...preparation, ...steps.flatMap(({ text, sign }) => [text, sign ?? ''])];
      expect(texts.join('\n')).not.toMatch(/[{}]|\b(undefined|null|NaN)\b|\.\d{3}/);
    });
  });
});
