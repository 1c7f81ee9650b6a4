import { getMethod, METHODS } from '../../data/methods.js';
import { getDoseRange, parseDose, stepDose } from '../dose.js';
import { COFFEE_RANGE_G, isInRange, WATER_RANGE_G } from '../limits.js';

const V60 = getMethod('v60');

/** Returns every dose that repeated taps on one stepper button reach from the recipe. */
function listSteppedDoses(method, field, direction) {
  const doses = [method];
  for (;;) {
    const dose = stepDose(method, doses.at(-1), field, direction);
    if (dose[field] === doses.at(-1)[field]) return doses;
    doses.push(dose);
  }
}

test.each([
  ['v60', 'coffeeG', '17,3', { coffeeG: 17.3, waterG: 288 }],
  ['v60', 'coffeeG', '10', { coffeeG: 10, waterG: 167 }],
  ['v60', 'coffeeG', '24', { coffeeG: 24, waterG: 400 }],
  ['v60', 'waterG', '300 g', { coffeeG: 18, waterG: 300 }],
  ['espresso', 'coffeeG', '18,2', { coffeeG: 18.2, waterG: 36.4 }],
  ['cupping', 'waterG', '150', { coffeeG: 8.25, waterG: 150 }],
])('%s: %s typed as %j gives %j', (methodId, field, text, dose) => {
  expect(parseDose(getMethod(methodId), field, text)).toEqual({ dose });
});

test.each([
  ['coffeeG', '9,9', '10 to 24 g'],
  ['coffeeG', '24.1', '10 to 24 g'],
  ['waterG', '401', '167 to 400 g'],
  ['waterG', '1,000', '167 to 400 g'],
  ['coffeeG', '1 5', 'one number'],
])('%s typed as %j gets a reason with %j', (field, text, reason) => {
  expect(parseDose(V60, field, text)).toEqual({ error: expect.stringContaining(reason) });
});

test.each([
  [1, 18],
  [-1, 17],
])('a step of %d from 17.3 g gives %d g', (direction, coffeeG) => {
  expect(stepDose(V60, { coffeeG: 17.3, waterG: 288 }, 'coffeeG', direction).coffeeG).toBe(coffeeG);
});

describe.each(['coffeeG', 'waterG'])('stepping %s on every method', (field) => {
  test('stops at the ends of the range', () => {
    for (const method of METHODS) {
      const min = listSteppedDoses(method, field, -1).at(-1)[field];
      const max = listSteppedDoses(method, field, 1).at(-1)[field];
      expect({ min, max }).toEqual(getDoseRange(method, field));
    }
  });

  test('gives only doses that the brewer holds and the log accepts', () => {
    for (const method of METHODS) {
      const doses = [1, -1].flatMap((direction) => listSteppedDoses(method, field, direction));
      const isValid = ({ coffeeG, waterG }) =>
        isInRange(coffeeG, method.doseRangeG) &&
        isInRange(coffeeG, COFFEE_RANGE_G) &&
        isInRange(waterG, WATER_RANGE_G);
      expect(doses.filter((dose) => !isValid(dose))).toEqual([]);
    }
  });
});
