import * as fc from 'fast-check';

import { buildEntry } from '../../../../test/support/recordFactories.js';
import { METHODS } from '../../../data/methods.js';
import { createDraft, createEntry, TASTES, updateEntry } from '../../../domain/brewEntry.js';
import { computeRatio } from '../../../domain/ratio.js';
import { buildRecipe } from '../../../domain/recipe.js';
import { createFormValues, ENTRY_FORM_SCHEMA, parseFormValues } from '../entryForm.js';

const SAVED_AT = '2027-01-08T12:00:00.000Z';
const VALID_VALUES = createFormValues(buildEntry(0));

function saveNewEntry(values) {
  return createEntry(
    'id',
    parseFormValues(ENTRY_FORM_SCHEMA.validateSync(values)),
    Date.parse(SAVED_AT),
  );
}

function generateDecimal(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((thousandths) => thousandths / 1000);
}

test('decimal commas and m:ss are saved as numbers', () => {
  const typedValues = { coffeeG: '18,5', waterG: '300,5', tempC: '93,5', brewTimeSec: '2:45' };
  expect(saveNewEntry({ ...VALID_VALUES, ...typedValues })).toMatchObject({
    coffeeG: 18.5,
    waterG: 300.5,
    tempC: 93.5,
    brewTimeSec: 165,
    ratio: 16.2,
  });
});

test('only the method, the coffee and the water are required', () => {
  const values = { ...createFormValues({}), methodId: 'v60', coffeeG: '15', waterG: '250' };
  expect(saveNewEntry(values)).toMatchObject({
    tempC: null,
    brewTimeSec: null,
    rating: null,
    grindNote: '',
    notes: '',
  });
});

test.each([
  ['methodId', null],
  ['coffeeG', '1 5'],
  ['coffeeG', 'abc'],
  ['coffeeG', '0'],
  ['coffeeG', '101'],
  ['coffeeG', ''],
  ['waterG', '1,000'],
  ['waterG', '9'],
  ['tempC', '101'],
  ['brewTimeSec', '604801'],
])('%s %j is an error of that field', async (path, text) => {
  await expect(ENTRY_FORM_SCHEMA.validate({ ...VALID_VALUES, [path]: text })).rejects.toMatchObject(
    { path },
  );
});

test.each([
  ['grindNote', 80],
  ['notes', 1000],
])('%s holds %d characters, with an emoji counted as one', (field, maxLength) => {
  const isValidLength = (length) =>
    ENTRY_FORM_SCHEMA.isValidSync({ ...VALID_VALUES, [field]: '🍑'.repeat(length) });
  expect(isValidLength(maxLength)).toBe(true);
  expect(isValidLength(maxLength + 1)).toBe(false);
});

test.each(METHODS)('the prefilled form for $name is valid and saves the recipe', (method) => {
  const { id, coffeeG, waterG, ratio, tempC, grind, totalTimeSec } = method;
  expect(saveNewEntry(createFormValues(createDraft(buildRecipe(method))))).toMatchObject({
    methodId: id,
    coffeeG,
    waterG,
    ratio,
    tempC,
    grindNote: grind,
    brewTimeSec: totalTimeSec,
  });
});

test('editing the rating of any entry changes only rating and updatedAt', () => {
  const entryFields = fc.record({
    brewedAt: fc.constant('2026-10-25T01:30:12.345Z'),
    coffeeG: generateDecimal(1, 100),
    waterG: generateDecimal(10, 2000),
    tempC: fc.option(generateDecimal(0, 100)),
    brewTimeSec: fc.option(fc.nat(604_800)),
    grindNote: fc.string(),
    notes: fc.string({ unit: 'grapheme' }),
    taste: fc.constantFrom(undefined, ...TASTES),
  });
  const property = fc.property(entryFields, (fields) => {
    const entry = buildEntry(0, { ...fields, ratio: computeRatio(fields) });
    const values = ENTRY_FORM_SCHEMA.validateSync({ ...createFormValues(entry), rating: 1 });
    expect(updateEntry(entry, parseFormValues(values), Date.parse(SAVED_AT))).toEqual({
      ...entry,
      rating: 1,
      updatedAt: SAVED_AT,
    });
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
