import { clampToRange } from './limits.js';
import { parseGrams } from './numberInput.js';
import { roundWater } from './recipe.js';
import { roundTo } from './rounding.js';

// A dose is { coffeeG, waterG } at the method's ratio. `field` names one of those two keys.

function getWaterForCoffee(method, coffeeG) {
  return roundWater(method, (coffeeG * method.waterG) / method.coffeeG);
}

function getCoffeeForWater(method, waterG) {
  if (waterG === method.waterG) return method.coffeeG;
  return clampToRange(roundTo((waterG * method.coffeeG) / method.waterG, 1), method.doseRangeG);
}

function createDose(method, field, weightG) {
  return field === 'coffeeG'
    ? { coffeeG: weightG, waterG: getWaterForCoffee(method, weightG) }
    : { coffeeG: getCoffeeForWater(method, weightG), waterG: weightG };
}

export function getDoseRange(method, field) {
  const { min, max } = method.doseRangeG;
  if (field === 'coffeeG') return { min, max };
  return { min: getWaterForCoffee(method, min), max: getWaterForCoffee(method, max) };
}

/** Returns `{ dose }` for a typed weight, or `{ error }` with a sentence for the user. */
export function parseDose(method, field, text) {
  const range = getDoseRange(method, field);
  const { value, error, isOutOfRange } = parseGrams(text, range);
  if (isOutOfRange) return { error: `This brewer works with ${range.min} to ${range.max} g` };
  return error ? { error } : { dose: createDose(method, field, value) };
}

function getIncrementG(method, field) {
  if (method.waterKind === 'yield') return field === 'coffeeG' ? 0.5 : 1;
  return field === 'coffeeG' ? 1 : 10;
}

/** Moves `dose[field]` to the next multiple of its increment. `direction` is 1 or -1. */
export function stepDose(method, dose, field, direction) {
  const incrementG = getIncrementG(method, field);
  const roundToMultiple = direction > 0 ? Math.floor : Math.ceil;
  const weightG = (roundToMultiple(dose[field] / incrementG) + direction) * incrementG;
  return createDose(method, field, clampToRange(weightG, getDoseRange(method, field)));
}
