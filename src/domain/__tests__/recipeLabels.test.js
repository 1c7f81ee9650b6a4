import { getMethod, METHODS } from '../../data/methods.js';
import { buildRecipe } from '../recipe.js';
import {
  describeBloom,
  describeCoffee,
  describeGrind,
  describeRatio,
  describeTemperature,
  describeWater,
  getWaterLabel,
  summarizeBrew,
} from '../recipeLabels.js';

test('exactly the espresso methods call water "Yield"', () => {
  expect(METHODS.filter((method) => getWaterLabel(method) === 'Yield')).toEqual(
    METHODS.filter(({ family }) => family === 'espresso'),
  );
});

test('a temperature is shown in °C and °F', () => {
  expect(describeTemperature(getMethod('espresso'))).toMatchObject({
    value: '93 °C',
    note: expect.stringContaining('199 °F'),
  });
});

test('a method with no temperature says where it brews', () => {
  expect(describeTemperature(getMethod('cold-brew')).note).toBe('room temperature');
});

test('no figure of any recipe card shows a missing value', () => {
  const describers = [
    describeCoffee,
    describeWater,
    describeRatio,
    describeGrind,
    describeTemperature,
    describeBloom,
  ];
  const figures = METHODS.flatMap((method) =>
    describers.map((describeFigure) => describeFigure(buildRecipe(method))),
  );
  expect(JSON.stringify(figures)).not.toMatch(/undefined|null|NaN/);
});

test('a summary omits a missing time and a blank grind note', () => {
  expect(summarizeBrew({ coffeeG: 15, waterG: 250, brewTimeSec: null, grindNote: ' ' })).toBe(
    '15 g to 250 g',
  );
});
