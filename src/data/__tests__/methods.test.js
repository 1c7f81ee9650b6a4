import methods from '../../../assets/data/methods.json';
import {
  BREW_TIME_RANGE_SEC,
  COFFEE_RANGE_G,
  TEMPERATURE_RANGE_C,
  WATER_RANGE_G,
} from '../../domain/limits.js';
import {
  buildRecipe,
  isPourStep,
  isSteepStep,
  isTimedStep,
  roundWater,
} from '../../domain/recipe.js';

// Log entries store these ids. An id can be added to this list but never changed or removed.
const METHOD_IDS_BY_FAMILY = {
  pourover: ['v60', 'chemex', 'kalita-wave', 'origami', 'nel-drip', 'vietnamese-phin'],
  immersion: ['french-press', 'aeropress', 'clever-dripper', 'siphon', 'cupping'],
  espresso: ['espresso', 'ristretto', 'lungo', 'lever-espresso'],
  stovetop: ['moka-pot', 'neapolitan-flip-pot', 'percolator'],
  coldbrew: ['cold-brew', 'kyoto-slow-drip', 'japanese-iced'],
  ceremony: [
    'turkish-coffee',
    'ethiopian-jebena-buna',
    'arabic-qahwa',
    'south-indian-filter-kaapi',
  ],
};

const GRINDS = ['Powder', 'Extra fine', 'Fine', 'Medium-fine', 'Medium', 'Medium-coarse', 'Coarse'];
const HOT_TEMP_KINDS = ['kettle', 'machine', 'starting', 'pot'];
const COLD_TEMP_KINDS = ['room', 'fridge', 'iced'];
const BUILT_IN_PLACEHOLDERS = ['coffee', 'water', 'temp', 'target', 'added'];
const LITERAL_WEIGHT_PATTERN = /\d\s*(g|grams?|ml)\b/;

function getMethod(methodId) {
  return methods.find(({ id }) => id === methodId);
}

function getTemplates(method) {
  return [...method.preparation, ...method.steps.map(({ text }) => text)];
}

function getEssays({ theory, pairing, history, mistakes }) {
  return [theory, pairing, history, ...mistakes];
}

function getPlaceholders(template) {
  return Array.from(template.matchAll(/\{(.*?)\}/g), ([, name]) => name);
}

function getTargets({ steps }) {
  return steps.map(({ targetWaterG }) => targetWaterG).filter((targetG) => targetG !== null);
}

function sumDurations(steps) {
  return steps.reduce((totalSec, { durationSec }) => totalSec + (durationSec ?? 0), 0);
}

function countWords(text) {
  return text.split(/\s+/).length;
}

function splitSentences(text) {
  return text.split(/(?<=[.?!])\s+(?=\p{Lu})/u);
}

function expectInRange(value, { min, max }) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

describe('the method list', () => {
  test('has the 25 frozen ids, in order and in their families', () => {
    const expected = Object.entries(METHOD_IDS_BY_FAMILY).flatMap(([family, ids]) =>
      ids.map((id) => ({ id, family })),
    );
    expect(methods.map(({ id, family }) => ({ id, family }))).toEqual(expected);
  });

  test('uses no essay sentence twice', () => {
    const sentences = methods.flatMap(getEssays).flatMap(splitSentences);
    expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual(
      [],
    );
  });

  test('never says "to taste" in place of a quantity', () => {
    const texts = [...methods.flatMap(getTemplates), ...methods.flatMap(getEssays)];
    expect(texts.filter((text) => /to taste\b/i.test(text))).toEqual([]);
  });

  test('gives every pour over a bloom', () => {
    const pourOvers = methods.filter(({ family }) => family === 'pourover');
    expect(pourOvers.map(({ bloomWaterG }) => bloomWaterG)).not.toContain(null);
  });

  test.each([
    ['moka-pot', /valve must never be covered/],
    ['siphon', /stay with the flame/],
    ['lever-espresso', /gauge reads zero/],
    ['neapolitan-flip-pot', /vent hole away/],
  ])('includes the safety warning for %s in its steps', (methodId, expected) => {
    expect(
      getMethod(methodId)
        .steps.map(({ text }) => text)
        .join(' '),
    ).toMatch(expected);
  });
});

describe.each(methods)('$name', (method) => {
  const recipe = buildRecipe(method);
  const ingredientIds = method.ingredients.map(({ id }) => id);

  describe('recipe card', () => {
    test.each(['aliases', 'basedOn', 'grindLikeness', 'equipment'])('has %s', (field) => {
      expect(method[field].length).toBeGreaterThan(0);
    });

    test('has a tagline that fits one line', () => {
      expectInRange(method.tagline.length, { min: 1, max: 26 });
    });

    test('has a grind name that matches grindLevel', () => {
      expect(method.grind).toBe(GRINDS[method.grindLevel - 1]);
    });

    test('has a known waterKind', () => {
      expect(['poured', 'yield', 'withIce']).toContain(method.waterKind);
    });

    test('has a cold tempKind exactly when tempC is null', () => {
      expect(method.tempC === null ? COLD_TEMP_KINDS : HOT_TEMP_KINDS).toContain(method.tempKind);
    });

    test('has both bloom values or neither', () => {
      expect(method.bloomSec === null).toBe(method.bloomWaterG === null);
    });

    test('has a dose within its dose range', () => {
      expectInRange(method.coffeeG, method.doseRangeG);
    });

    test('has a time within the log’s limits', () => {
      expectInRange(method.totalTimeSec, BREW_TIME_RANGE_SEC);
    });

    test('has 1 to 4 preparation items', () => {
      expectInRange(method.preparation.length, { min: 1, max: 4 });
    });
  });

  describe('steps', () => {
    test('are indexed from 0', () => {
      expect(method.steps.map(({ index }) => index)).toEqual([...method.steps.keys()]);
    });

    test('add up to totalTimeSec', () => {
      expect(sumDurations(method.steps)).toBe(method.totalTimeSec);
    });

    test('are untimed exactly when they end by a tap', () => {
      for (const step of method.steps) {
        expect(isTimedStep(step) ? ['clock', 'sign'] : ['tap']).toContain(step.endsBy);
      }
    });

    test('name a sign exactly when they end by one', () => {
      for (const step of method.steps) {
        expect(Boolean(step.sign)).toBe(step.endsBy === 'sign');
      }
    });

    test('have targets that never decrease', () => {
      expect(getTargets(method)).toEqual(getTargets(method).sort((a, b) => a - b));
    });

    test('have waterG as the last target', () => {
      expect(getTargets(method).at(-1)).toBe(method.waterG);
    });

    test('have no target after the brewer leaves the scale', () => {
      const weighedSteps = method.steps.filter(({ targetWaterG }) => targetWaterG !== null);
      expect(weighedSteps).toHaveLength(weighedSteps.at(-1).index - weighedSteps[0].index + 1);
    });

    test('have titles of at most 24 characters', () => {
      expect(method.steps.filter(({ title }) => title.length > 24)).toEqual([]);
    });

    test('have at most 130 characters of text if timed and 180 if untimed', () => {
      expect(
        recipe.steps.filter((step) => step.text.length > (isTimedStep(step) ? 130 : 180)),
      ).toEqual([]);
    });
  });

  describe('placeholders', () => {
    const methodPlaceholders = [
      'coffee',
      'water',
      ...(method.tempC === null ? [] : ['temp']),
      ...ingredientIds,
    ];

    test('replace every weight and temperature', () => {
      const labels = method.steps.flatMap(({ title, sign = '' }) => [title, sign]);
      for (const text of [...getTemplates(method), ...labels]) {
        expect(text).not.toMatch(LITERAL_WEIGHT_PATTERN);
        expect(text).not.toContain('°');
      }
    });

    test('have a value in the preparation', () => {
      expect(methodPlaceholders).toEqual(
        expect.arrayContaining(method.preparation.flatMap(getPlaceholders)),
      );
    });

    test('have a value in each step', () => {
      for (const { index, text } of method.steps) {
        const stepPlaceholders = recipe.steps[index].addedWaterG > 0 ? ['target', 'added'] : [];
        expect([...methodPlaceholders, ...stepPlaceholders]).toEqual(
          expect.arrayContaining(getPlaceholders(text)),
        );
      }
    });

    test('name the target of every step that adds water', () => {
      for (const { index } of recipe.steps.filter(({ addedWaterG }) => addedWaterG > 0)) {
        expect(method.steps[index].text).toContain('{target}');
      }
    });

    test('name the coffee and every ingredient', () => {
      expect(getTemplates(method).flatMap(getPlaceholders)).toEqual(
        expect.arrayContaining(['coffee', ...ingredientIds]),
      );
    });

    test('have unique names', () => {
      const names = [...BUILT_IN_PLACEHOLDERS, ...ingredientIds];
      expect([...new Set(names)]).toEqual(names);
    });
  });

  describe.each(['min', 'max'])('at its %s dose', (bound) => {
    const coffeeG = method.doseRangeG[bound];
    const waterG = roundWater(method, (coffeeG * method.waterG) / method.coffeeG);

    test('has weights within the log’s limits', () => {
      expectInRange(coffeeG, COFFEE_RANGE_G);
      expectInRange(waterG, WATER_RANGE_G);
    });

    test('keeps the same pour steps', () => {
      const scaledRecipe = buildRecipe(method, { coffeeG, waterG, tempC: null, grindNote: '' });
      expect(scaledRecipe.steps.map(isPourStep)).toEqual(recipe.steps.map(isPourStep));
    });
  });

  describe('essays', () => {
    test.each([
      ['theory', 80, 140],
      ['pairing', 30, 60],
      ['history', 60, 120],
    ])('%s has %i to %i words', (field, min, max) => {
      expectInRange(countWords(method[field]), { min, max });
    });

    test('list 3 to 5 mistakes', () => {
      expectInRange(method.mistakes.length, { min: 3, max: 5 });
    });

    test('give each mistake a short lead sentence, an effect and a fix', () => {
      for (const [lead, ...explanation] of method.mistakes.map(splitSentences)) {
        expect(countWords(lead)).toBeLessThanOrEqual(8);
        expect(explanation.length).toBeGreaterThanOrEqual(2);
      }
    });

    test('contain no weight, since the dose scales', () => {
      expect(getEssays(method).join(' ')).not.toMatch(LITERAL_WEIGHT_PATTERN);
    });

    test('explain the ratio of the recipe card', () => {
      const ratios = method.theory.match(/(?<=\b1:)\d+(\.\d)?/g).map(Number);
      expect(ratios).toContain(recipe.ratio);
    });
  });
});

test.each(methods.filter(({ tempC }) => tempC !== null))(
  '$name has a temperature within the log’s limits',
  ({ tempC }) => {
    expectInRange(tempC, TEMPERATURE_RANGE_C);
  },
);

describe.each(methods.filter(({ bloomWaterG }) => bloomWaterG !== null))(
  '$name bloom',
  (method) => {
    const { steps } = buildRecipe(method);
    const firstPour = steps.find(isPourStep);

    test('is the water of the first pour', () => {
      expect(firstPour.addedWaterG).toBe(method.bloomWaterG);
    });

    test('lasts for the first pour and the wait after it', () => {
      expect(sumDurations([firstPour, steps[firstPour.index + 1]])).toBe(method.bloomSec);
    });
  },
);

describe.each(methods.filter(({ steps }) => steps.some(isSteepStep)))(
  '$name steep',
  ({ steps }) => {
    const steep = steps.find(isSteepStep);

    test('ends by the clock', () => {
      expect(steep.endsBy).toBe('clock');
    });

    test('is followed by untimed steps only', () => {
      const endings = steps.slice(steep.index + 1).map(({ endsBy }) => endsBy);
      expect(new Set(endings)).toEqual(new Set(['tap']));
    });
  },
);

test.each(methods.filter(({ waterKind }) => waterKind === 'withIce'))(
  '$name raises the target by the weight of its ice',
  (method) => {
    const { steps, ingredients } = buildRecipe(method);
    const iceStepIndex = method.steps.findIndex(({ text }) => text.includes('{ice}'));
    expect(steps[iceStepIndex].addedWaterG).toBe(
      ingredients.find(({ id }) => id === 'ice').weightG,
    );
  },
);
