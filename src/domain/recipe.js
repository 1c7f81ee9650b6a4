import { formatCelsius, formatGrams } from './format.js';
import { computeRatio } from './ratio.js';
import { roundTo } from './rounding.js';

/**
 * The values that a user can change for one brew.
 *
 * @typedef {object} BrewParameters
 * @property {number} coffeeG
 * @property {number} waterG
 * @property {number | null} tempC
 * @property {string} grindNote
 */

const MAX_TIMER_STEP_SEC = 30 * 60;

/** Extracts the BrewParameters from a method, a recipe or a log entry. */
export function getParameters({ coffeeG, waterG, tempC, grindNote = '' }) {
  return { coffeeG, waterG, tempC, grindNote };
}

/** Rounds to the precision that a user can reach: 0.1 g for espresso yield, otherwise 1 g. */
export function roundWater(method, waterG) {
  return roundTo(waterG, method.waterKind === 'yield' ? 1 : 0);
}

function scaleWater(method, baseWaterG, totalWaterG) {
  if (baseWaterG === null) return null;
  if (baseWaterG === method.waterG) return totalWaterG;
  return Math.min(totalWaterG, roundWater(method, (baseWaterG * totalWaterG) / method.waterG));
}

function scaleIngredient(ingredient, factor) {
  const weightG = ingredient.weightG * factor;
  if (weightG >= 10) return { ...ingredient, weightG: roundTo(weightG, 0) };
  return { ...ingredient, weightG: roundTo(weightG, weightG >= 1 ? 1 : 2) };
}

function renderTemplate(template, values) {
  return template.replace(/\{(\w+)\}/g, (_, name) => values[name]);
}

function buildSteps(method, waterG, templateValues) {
  const steps = [];
  let previousTargetG = 0;
  let endTimeSec = 0;

  for (const step of method.steps) {
    const targetWaterG = scaleWater(method, step.targetWaterG, waterG);
    const cumulativeWaterG = targetWaterG ?? previousTargetG;
    const addedWaterG = roundTo(cumulativeWaterG - previousTargetG, 2);
    previousTargetG = cumulativeWaterG;
    endTimeSec += step.durationSec ?? 0;

    const values = {
      ...templateValues,
      target: formatGrams(cumulativeWaterG),
      added: formatGrams(addedWaterG),
    };
    steps.push({
      ...step,
      text: renderTemplate(step.text, values),
      sign: step.sign && renderTemplate(step.sign, values),
      targetWaterG,
      addedWaterG,
      endTimeSec,
    });
  }
  return steps;
}

/**
 * Returns `method` with every weight scaled to `parameters` and every placeholder rendered. Each
 * step gains `addedWaterG` and `endTimeSec`. A null `parameters.tempC` keeps the method's value.
 *
 * @param {BrewParameters} parameters
 */
export function buildRecipe(method, parameters = getParameters(method)) {
  const { coffeeG, waterG } = parameters;
  const tempC = parameters.tempC ?? method.tempC;
  const ingredients = method.ingredients.map((ingredient) =>
    scaleIngredient(ingredient, waterG / method.waterG),
  );
  const templateValues = {
    ...Object.fromEntries(ingredients.map(({ id, weightG }) => [id, formatGrams(weightG)])),
    coffee: formatGrams(coffeeG),
    water: formatGrams(waterG),
    temp: formatCelsius(tempC),
  };
  const steps = buildSteps(method, waterG, templateValues);
  return {
    ...method,
    ...parameters,
    tempC,
    ratio: computeRatio(parameters),
    // The bloom is the first pour. Rounded separately, it could differ from that step by 1 g.
    bloomWaterG: method.bloomWaterG === null ? null : steps.find(isPourStep).addedWaterG,
    ingredients,
    preparation: method.preparation.map((template) => renderTemplate(template, templateValues)),
    steps,
  };
}

export function isTimedStep(step) {
  return step.durationSec !== null;
}

/** A steep is too long for a running timer. It follows the wall clock and cannot be paused. */
export function isSteepStep(step) {
  return step.durationSec > MAX_TIMER_STEP_SEC;
}

export function isPourStep(step) {
  return isTimedStep(step) && !isSteepStep(step) && step.addedWaterG > 0;
}
