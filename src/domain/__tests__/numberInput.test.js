import * as fc from 'fast-check';

import { COFFEE_RANGE_G, WATER_RANGE_G } from '../limits.js';
import { parseCelsius, parseGrams } from '../numberInput.js';

const parseCoffee = (text) => parseGrams(text, COFFEE_RANGE_G);
const parseWater = (text) => parseGrams(text, WATER_RANGE_G);

function expectError(result, pattern) {
  expect(result.error).toMatch(pattern);
  expect(result).not.toHaveProperty('value');
}

describe('coffee', () => {
  test.each([
    ['18,5', 18.5],
    ['18.5', 18.5],
    [' 15 ', 15],
    ['15g', 15],
    ['15 G', 15],
    ['15 grams', 15],
    ['15\u00a0g', 15],
    ['15,', 15],
    ['015', 15],
    ['8,25', 8.25],
    ['1.125', 1.125],
    ['１８．５', 18.5],
    ['١٨٫٥', 18.5],
    ['۱۸', 18],
    ['1', 1],
    ['100', 100],
  ])('%j is %d g', (text, value) => {
    expect(parseCoffee(text)).toEqual({ value });
  });

  test.each([
    '1 5',
    'abc',
    'g',
    ',',
    '15-16',
    '1,5,5',
    '1e1',
    '0x10',
    'Infinity',
    '1 oz',
    '1/2',
    '1kg',
  ])('%j is not one number', (text) => {
    expectError(parseCoffee(text), /one number/);
  });

  test.each(['0', '0,9', '-15', '100.1', '101'])('%j is out of range', (text) => {
    expectError(parseCoffee(text), /between 1 and 100 g/);
  });

  test.each(['', '  '])('%j is missing', (text) => {
    expectError(parseCoffee(text), /Enter the weight/);
  });
});

describe('water', () => {
  test.each([
    ['300,5', 300.5],
    ['36,5', 36.5],
    ['1 000', 1000],
    ['1\u202f000 g', 1000],
    ['1,000.5', 1000.5],
    ['1.000,5', 1000.5],
    ['10', 10],
    ['2000', 2000],
  ])('%j is %d g', (text, value) => {
    expect(parseWater(text)).toEqual({ value });
  });

  test.each([
    ['1,000', 1000],
    ['1.250', 1250],
  ])('%j is ambiguous, and the message suggests only %d', (text, value) => {
    expect(parseWater(text)).toEqual({
      error: `${text} is ambiguous: type ${value} with no separator`,
    });
  });

  test.each(['9,9', '2000.1', '2,500'])('%j is out of range', (text) => {
    expectError(parseWater(text), /between 10 and 2000 g/);
  });

  test('any keypad text gives a weight in range or a message with no NaN or Infinity', () => {
    const keypadText = fc.string({ unit: fc.constantFrom(...'00112359.,- eg') });
    const property = fc.property(keypadText, (text) => {
      const { value, error } = parseWater(text);
      return error ? !/NaN|Infinity/.test(error) : value >= 10 && value <= 2000;
    });
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

describe('temperature', () => {
  test.each([
    ['93,5', 93.5],
    ['93°', 93],
    ['93 °C', 93],
    ['93c', 93],
    ['93℃', 93],
    ['0', 0],
    ['100', 100],
    ['', null],
    [' ', null],
  ])('%j is %p', (text, value) => {
    expect(parseCelsius(text)).toEqual({ value });
  });

  test.each(['-1', '100,5', '200', '95F', 'hot', '°'])('%j is rejected', (text) => {
    expectError(parseCelsius(text), /°C/);
  });
});
