import * as fc from 'fast-check';

import methods from '../../../assets/data/methods.json';
import {
  BREW_TIME_RANGE_SEC,
  COFFEE_RANGE_G,
  TEMPERATURE_RANGE_C,
  WATER_RANGE_G,
} from '../limits.js';
import { getTasteAdvice } from '../tasteAdvice.js';
import { ADJUSTMENTS, OBSERVATIONS } from '../tasteAdjustments.js';
import { BREWER_RULES, COMMON_RULES } from '../tasteRules.js';

const TASTES = ['sour', 'bitter', 'dry', 'weak', 'strong', 'balanced'];
const TIME_FACTORS = { fast: 0.6, onTime: 1, slow: 1.4 };
const PACES = [...Object.keys(TIME_FACTORS), 'unknown'];
const LOG_RANGES = { coffeeG: COFFEE_RANGE_G, waterG: WATER_RANGE_G, tempC: TEMPERATURE_RANGE_C };
const SAMPLE_OPTIONS = { seed: 7, numRuns: 20_000 };

const ESPRESSO_IDS = ['espresso', 'ristretto', 'lungo', 'lever-espresso'];
const SIMMERED_IDS = ['percolator', 'ethiopian-jebena-buna', 'arabic-qahwa'];

function getMethod(methodId) {
  return methods.find(({ id }) => id === methodId);
}

function createBrew(method, pace, overrides) {
  const { coffeeG, waterG, tempC, totalTimeSec } = method;
  const brewTimeSec = pace === 'unknown' ? null : Math.round(totalTimeSec * TIME_FACTORS[pace]);
  return { coffeeG, waterG, tempC, brewTimeSec, ...overrides };
}

function getAdvice(methodId, taste, pace, overrides) {
  const method = getMethod(methodId);
  return getTasteAdvice(method, createBrew(method, pace, overrides), taste);
}

function getAllAdvice(methodId, overrides) {
  return TASTES.flatMap((taste) =>
    PACES.map((pace) => getAdvice(methodId, taste, pace, overrides)),
  );
}

function getChangedFields(methodId, overrides) {
  return getAllAdvice(methodId, overrides).map(({ change }) => change?.field);
}

/** Applies the advice for `taste` until it names no number, and returns the resulting brew. */
function applyAdviceRepeatedly(method, taste, pace) {
  const maxIterationCount = 20;
  let brew = createBrew(method, pace);
  for (let iteration = 0; iteration < maxIterationCount; iteration += 1) {
    const { change } = getTasteAdvice(method, brew, taste);
    if (change === null) return brew;
    brew = { ...brew, [change.field]: change.value };
  }
  throw new Error(`Advice for "${taste}" did not converge in ${maxIterationCount} iterations`);
}

function getConvergedBrews(method) {
  return TASTES.flatMap((taste) => PACES.map((pace) => applyAdviceRepeatedly(method, taste, pace)));
}

function expectInRange(value, { min, max }) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

describe('rule data', () => {
  const brewerRuleLists = Object.values(BREWER_RULES).flatMap(({ rulesByTaste }) =>
    Object.values(rulesByTaste),
  );
  const allRules = [...Object.values(COMMON_RULES), ...brewerRuleLists].flat();

  test('covers exactly the brewer types of the bundled methods', () => {
    expect(new Set(Object.keys(BREWER_RULES))).toEqual(
      new Set(methods.map(({ brewerType }) => brewerType)),
    );
  });

  test('uses exactly the declared adjustments', () => {
    expect(new Set(allRules.map(({ adjustment }) => adjustment))).toEqual(
      new Set(Object.keys(ADJUSTMENTS)),
    );
  });

  test('uses exactly the declared conditions', () => {
    expect(new Set(allRules.map(({ when = 'always' }) => when))).toEqual(
      new Set(Object.keys(OBSERVATIONS)),
    );
  });

  test('ends each brewer rule list with a rule that always applies', () => {
    for (const rules of brewerRuleLists) {
      expect(rules.at(-1).when).toBeUndefined();
      expect(ADJUSTMENTS[rules.at(-1).adjustment].change).toBeUndefined();
    }
  });
});

describe('expected direction', () => {
  test.each([
    // Method, taste, then the adjustment when fast, on time and slow.
    ['v60', 'sour', 'grindFiner', 'grindFiner', 'pourEvenly'],
    ['v60', 'bitter', 'lowerTemperature', 'lowerTemperature', 'grindCoarser'],
    ['v60', 'dry', 'pourEvenly', 'grindCoarser', 'grindCoarser'],
    ['v60', 'weak', 'grindFiner', 'increaseCoffee', 'increaseCoffee'],
    ['v60', 'strong', 'decreaseCoffee', 'decreaseCoffee', 'decreaseCoffee'],
    ['chemex', 'sour', 'grindFiner', 'raiseTemperature', 'raiseTemperature'],
    ['japanese-iced', 'sour', 'grindFiner', 'raiseTemperature', 'raiseTemperature'],
    ['vietnamese-phin', 'dry', 'levelBed', 'grindCoarser', 'grindCoarser'],
    ['french-press', 'sour', 'brewFullTime', 'raiseTemperature', 'raiseTemperature'],
    ['french-press', 'bitter', 'lowerTemperature', 'lowerTemperature', 'stopOnTime'],
    ['french-press', 'weak', 'brewFullTime', 'increaseCoffee', 'increaseCoffee'],
    ['clever-dripper', 'sour', 'brewFullTime', 'grindFiner', 'grindFiner'],
    ['cupping', 'sour', 'grindFiner', 'grindFiner', 'grindFiner'],
    ['espresso', 'sour', 'grindFiner', 'increaseYield', 'fixChannelling'],
    ['espresso', 'bitter', 'fixChannelling', 'decreaseYield', 'grindCoarser'],
    ['espresso', 'dry', 'fixChannelling', 'fixChannelling', 'grindCoarser'],
    ['espresso', 'weak', 'grindFiner', 'decreaseYield', 'decreaseYield'],
    ['espresso', 'strong', 'increaseYield', 'increaseYield', 'increaseYield'],
    ['lever-espresso', 'sour', 'grindFiner', 'increaseYield', 'fixChannelling'],
    ['moka-pot', 'sour', 'lowerHeat', 'startHotter', 'startHotter'],
    ['moka-pot', 'bitter', 'lowerHeat', 'removeFromHeatSooner', 'grindCoarser'],
    ['moka-pot', 'weak', 'lowerHeat', 'grindFiner', 'levelBed'],
    ['moka-pot', 'strong', 'dilute', 'dilute', 'dilute'],
    ['neapolitan-flip-pot', 'weak', 'grindFiner', 'grindFiner', 'levelBed'],
    ['percolator', 'bitter', 'simmerGently', 'simmerGently', 'stopOnTime'],
    ['cold-brew', 'sour', 'brewFullTime', 'grindFiner', 'grindFiner'],
    ['cold-brew', 'bitter', 'grindCoarser', 'grindCoarser', 'stopOnTime'],
    ['kyoto-slow-drip', 'sour', 'slowDownDrip', 'grindFiner', 'grindFiner'],
    ['kyoto-slow-drip', 'bitter', 'grindCoarser', 'grindCoarser', 'speedUpDrip'],
    ['turkish-coffee', 'sour', 'lowerHeat', 'raiseFoamTwice', 'raiseFoamTwice'],
    ['turkish-coffee', 'bitter', 'removeFromHeatSooner', 'removeFromHeatSooner', 'raiseHeat'],
    ['arabic-qahwa', 'dry', 'settleUndisturbed', 'settleUndisturbed', 'stopOnTime'],
  ])('%s that tasted %s', (methodId, taste, ...expected) => {
    const adjustments = ['fast', 'onTime', 'slow'].map(
      (pace) => getAdvice(methodId, taste, pace).adjustment,
    );
    expect(adjustments).toEqual(expected);
  });

  test.each([
    ['v60', 'weak', {}, { field: 'coffeeG', value: 16 }],
    ['v60', 'strong', {}, { field: 'coffeeG', value: 14 }],
    ['v60', 'bitter', {}, { field: 'tempC', value: 98 }],
    ['v60', 'sour', { tempC: 99 }, { field: 'tempC', value: 100 }],
    ['v60', 'sour', { tempC: 70 }, { field: 'tempC', value: 100 }],
    ['v60', 'weak', { waterG: 400 }, { field: 'waterG', value: 250 }],
    ['v60', 'weak', { coffeeG: 24, waterG: 400 }, { field: 'waterG', value: 375 }],
    ['v60', 'strong', { coffeeG: 10, waterG: 167 }, { field: 'waterG', value: 177 }],
    ['nel-drip', 'bitter', { tempC: 100 }, { field: 'tempC', value: 79 }],
    ['espresso', 'sour', {}, { field: 'waterG', value: 40 }],
    ['espresso', 'bitter', {}, { field: 'waterG', value: 32 }],
    ['espresso', 'sour', { waterG: 44 }, { field: 'tempC', value: 95 }],
  ])('%s that tasted %s with %j changes %j', (methodId, taste, overrides, expected) => {
    expect(getAdvice(methodId, taste, 'onTime', overrides).change).toEqual(expected);
  });

  test('points back to the recipe when no single weight can restore the ratio', () => {
    const advice = getAdvice('v60', 'weak', 'onTime', { coffeeG: 1, waterG: 2000 });
    expect(advice).toMatchObject({ adjustment: 'returnToRecipe', change: null });
  });

  test.each([
    [24, 'grindFiner'],
    [25, 'increaseYield'],
    [31, 'increaseYield'],
    [32, 'fixChannelling'],
  ])('a sour espresso of %i s gets %s', (brewTimeSec, expected) => {
    expect(getAdvice('espresso', 'sour', 'onTime', { brewTimeSec }).adjustment).toBe(expected);
  });
});

describe('text', () => {
  test.each([
    [
      'espresso',
      'sour',
      { brewTimeSec: 19 },
      'It ran 9 s fast and tasted sour: grind one step finer and keep 18 g in, 36 g out.',
    ],
    [
      'espresso',
      'sour',
      { brewTimeSec: null },
      'It tasted sour: grind one step finer and keep 18 g in, 36 g out.',
    ],
    [
      'espresso',
      'sour',
      { brewTimeSec: 0 },
      'It tasted sour: grind one step finer and keep 18 g in, 36 g out.',
    ],
    [
      'v60',
      'weak',
      { coffeeG: 17.3, waterG: 288 },
      'It tasted weak: use 18.3 g of coffee instead of 17.3 g, with the same water.',
    ],
    [
      'v60',
      'balanced',
      {},
      'It tasted just right: keep the same grind and 15 g of coffee to 250 g of water.',
    ],
    [
      'cold-brew',
      'bitter',
      { brewTimeSec: 86_407 },
      'It went 7 h 55 min over and tasted bitter: stop at the recipe’s 16 h 5 min, before it turns harsh.',
    ],
  ])('%s that tasted %s with %j', (methodId, taste, overrides, expected) => {
    expect(getAdvice(methodId, taste, 'onTime', overrides).text).toBe(expected);
  });
});

describe('advice that is impossible for a brewer', () => {
  test.each([
    ['fixChannelling', ESPRESSO_IDS],
    ['increaseYield', ESPRESSO_IDS],
    ['decreaseYield', ESPRESSO_IDS],
    ['pourEvenly', ['v60', 'chemex', 'kalita-wave', 'origami', 'nel-drip', 'japanese-iced']],
    [
      'levelBed',
      ['vietnamese-phin', 'moka-pot', 'neapolitan-flip-pot', 'south-indian-filter-kaapi'],
    ],
    ['slowDownDrip', ['kyoto-slow-drip']],
    ['speedUpDrip', ['kyoto-slow-drip']],
    ['lowerHeat', ['moka-pot', 'turkish-coffee']],
    ['removeFromHeatSooner', ['moka-pot', 'turkish-coffee']],
    ['raiseHeat', ['turkish-coffee']],
    ['raiseFoamTwice', ['turkish-coffee']],
    ['simmerGently', SIMMERED_IDS],
    ['settleUndisturbed', ['turkish-coffee', 'ethiopian-jebena-buna', 'arabic-qahwa']],
  ])('%s is given only for %j', (adjustment, expectedIds) => {
    const advisedMethods = methods.filter(({ id }) =>
      getAllAdvice(id).some((advice) => advice.adjustment === adjustment),
    );
    expect(advisedMethods.map(({ id }) => id)).toEqual(expectedIds);
  });

  test.each(['cold-brew', 'kyoto-slow-drip', 'turkish-coffee', ...SIMMERED_IDS])(
    '%s never changes a logged temperature',
    (methodId) => {
      expect(getChangedFields(methodId, { tempC: 20 })).not.toContain('tempC');
    },
  );

  test.each(['moka-pot', 'neapolitan-flip-pot', ...ESPRESSO_IDS])(
    '%s never changes the dose',
    (methodId) => {
      expect(getChangedFields(methodId)).not.toContain('coffeeG');
    },
  );

  test.each(['moka-pot', 'neapolitan-flip-pot'])('%s never changes the water', (methodId) => {
    expect(getChangedFields(methodId)).not.toContain('waterG');
  });

  test('powder is never ground finer', () => {
    const adjustments = getAllAdvice('turkish-coffee').map(({ adjustment }) => adjustment);
    expect(adjustments).not.toContain('grindFiner');
  });
});

describe.each(methods)('$name', (method) => {
  test('has a reason and an instruction for every taste and pace', () => {
    for (const { text } of getAllAdvice(method.id)) {
      expect(text).toMatch(/^It .*tasted [a-z ]+: [a-z].+\.$/);
    }
  });

  test('changes nothing when it tasted just right', () => {
    for (const pace of PACES) {
      const advice = getAdvice(method.id, 'balanced', pace);
      expect(advice).toMatchObject({ adjustment: 'keepRecipe', change: null });
    }
  });

  test('never heats water that is already at 100 °C', () => {
    for (const { adjustment } of getAllAdvice(method.id, { tempC: 100 })) {
      expect(['raiseTemperature', 'startHotter']).not.toContain(adjustment);
    }
  });

  test('keeps the dose within the brewer’s range under repeated advice', () => {
    for (const { coffeeG } of getConvergedBrews(method)) {
      expectInRange(coffeeG, method.doseRangeG);
    }
  });

  test('keeps the ratio within 25% of the recipe under repeated advice', () => {
    const recipeRatio = method.waterG / method.coffeeG;
    for (const { coffeeG, waterG } of getConvergedBrews(method)) {
      expectInRange(waterG / coffeeG / recipeRatio, { min: 0.75, max: 1.25 });
    }
  });
});

test.each(methods.filter(({ tempC }) => tempC !== null))(
  '$name keeps the temperature near the recipe under repeated advice',
  (method) => {
    for (const { tempC } of getConvergedBrews(method)) {
      expectInRange(tempC, { min: method.tempC - 10, max: Math.min(100, method.tempC + 15) });
    }
  },
);

describe('any brew that the log allows', () => {
  function createTenthsArbitrary({ min, max }) {
    return fc
      .integer({ min: Math.ceil(min * 10), max: Math.floor(max * 10) })
      .map((tenths) => tenths / 10);
  }

  function getMaxWater(method) {
    return Math.round((method.doseRangeG.max * method.waterG) / method.coffeeG);
  }

  // Half of the weights fit the brewer, since uniform weights rarely allow a numeric change.
  const caseArbitrary = fc.constantFrom(...methods).chain((method) =>
    fc.record({
      method: fc.constant(method),
      taste: fc.constantFrom(...TASTES),
      brew: fc.record({
        coffeeG: fc.oneof(
          createTenthsArbitrary(COFFEE_RANGE_G),
          createTenthsArbitrary(method.doseRangeG),
        ),
        waterG: fc.oneof(
          createTenthsArbitrary(WATER_RANGE_G),
          createTenthsArbitrary({ min: WATER_RANGE_G.min, max: getMaxWater(method) }),
        ),
        tempC: fc.option(createTenthsArbitrary(TEMPERATURE_RANGE_C)),
        brewTimeSec: fc.option(
          fc.oneof(fc.integer(BREW_TIME_RANGE_SEC), fc.nat(method.totalTimeSec * 2)),
        ),
      }),
    }),
  );
  const cases = fc.sample(caseArbitrary, SAMPLE_OPTIONS).map(({ method, brew, taste }) => ({
    method,
    brew,
    taste,
    ...getTasteAdvice(method, brew, taste),
  }));
  const numericCases = cases.filter(({ change }) => change !== null);
  const weightCases = numericCases
    .filter(({ change }) => change.field !== 'tempC')
    .map((item) => ({
      ...item,
      nextBrew: { ...item.brew, [item.change.field]: item.change.value },
    }));

  test('the sample reaches every adjustment', () => {
    expect(new Set(cases.map(({ adjustment }) => adjustment))).toEqual(
      new Set(Object.keys(ADJUSTMENTS)),
    );
  });

  test('the text is fully rendered', () => {
    expect(cases.filter(({ text }) => /[{}]|null|undefined|NaN|\.\d{3}/.test(text))).toEqual([]);
  });

  test('the text names no weight or temperature but the brew’s own and the change', () => {
    for (const { brew, text, change } of cases) {
      const namedValues = (text.match(/[\d.]+(?= (g\b|°C))/g) ?? []).map(Number);
      expect([brew.coffeeG, brew.waterG, brew.tempC, change?.value]).toEqual(
        expect.arrayContaining(namedValues),
      );
    }
  });

  test('a change differs from the current value', () => {
    expect(numericCases.filter(({ brew, change }) => change.value === brew[change.field])).toEqual(
      [],
    );
  });

  test('a change is within the log’s limits', () => {
    for (const { change } of numericCases) {
      expectInRange(change.value, LOG_RANGES[change.field]);
    }
  });

  test('a changed weight leaves a dose that the brewer holds', () => {
    for (const { method, nextBrew } of weightCases) {
      expectInRange(nextBrew.coffeeG, method.doseRangeG);
    }
  });

  test('a changed weight never overfills the brewer with water', () => {
    const pouredCases = weightCases.filter(({ method }) => method.waterKind !== 'yield');
    for (const { method, nextBrew } of pouredCases) {
      expect(nextBrew.waterG).toBeLessThanOrEqual(getMaxWater(method));
    }
  });

  test('a changed weight moves the ratio in the direction that the taste needs', () => {
    const expectedSigns = { sour: 1, strong: 1, bitter: -1, dry: -1, weak: -1 };
    for (const { brew, nextBrew, taste } of weightCases) {
      const ratioDifference = nextBrew.waterG / nextBrew.coffeeG - brew.waterG / brew.coffeeG;
      expect(Math.sign(ratioDifference)).toBe(expectedSigns[taste]);
    }
  });
});
