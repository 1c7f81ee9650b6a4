import { formatCelsius, formatDuration, formatGrams } from './format.js';
import { clampToRange, isInRange, TEMPERATURE_RANGE_C, WATER_RANGE_G } from './limits.js';
import { computeRatio, formatRatio } from './ratio.js';
import { roundTo } from './rounding.js';
import { ADJUSTMENTS, OBSERVATIONS, TASTE_LABELS } from './tasteAdjustments.js';
import { BREWER_RULES, COMMON_RULES } from './tasteRules.js';

/**
 * @typedef {object} TasteAdvice
 * @property {string} adjustment A key of ADJUSTMENTS.
 * @property {string} text One change and its reason, for display.
 * @property {{ field: 'coffeeG' | 'waterG' | 'tempC', value: number } | null} change
 */

// A longer time difference is reported in whole minutes.
const MAX_EXACT_DIFFERENCE_SEC = 10 * 60;

function getRecipeWater(method, coffeeG) {
  return roundTo((coffeeG * method.waterG) / method.coffeeG, 0);
}

function getRatioRange(method) {
  const { min, max } = BREWER_RULES[method.brewerType].ratioFactors;
  const recipeRatio = method.waterG / method.coffeeG;
  return { min: recipeRatio * min, max: recipeRatio * max };
}

/** A yield leaves the brewer, so the brewer's capacity limits only poured water. */
function getWaterRange(method) {
  if (method.waterKind === 'yield') return WATER_RANGE_G;
  return {
    min: getRecipeWater(method, method.doseRangeG.min),
    max: getRecipeWater(method, method.doseRangeG.max),
  };
}

/** Returns null if the brewer has no temperature to set or `brew.tempC` is unknown. */
function getTemperatureRange(method, brew) {
  const { tempOffsetsC } = BREWER_RULES[method.brewerType];
  if (tempOffsetsC === null || brew.tempC === null) return null;
  return {
    min: clampToRange(method.tempC + tempOffsetsC.min, TEMPERATURE_RANGE_C),
    max: clampToRange(method.tempC + tempOffsetsC.max, TEMPERATURE_RANGE_C),
  };
}

function getTimeConditions(method, brew) {
  // A `brewTimeSec` of 0 means that the brew was not timed.
  if (!brew.brewTimeSec) return [];
  const { timeTolerance } = BREWER_RULES[method.brewerType];
  const toleranceSec = Math.round(method.totalTimeSec * timeTolerance);
  const differenceSec = brew.brewTimeSec - method.totalTimeSec;
  // Each pair names one condition, in the wording for a flow and for a steep.
  if (differenceSec < -toleranceSec) return ['fast', 'short'];
  if (differenceSec > toleranceSec) return ['slow', 'long'];
  return ['onTime'];
}

function getRatioConditions(method, brew) {
  const { min, max } = getRatioRange(method);
  const ratio = brew.waterG / brew.coffeeG;
  if (ratio < min) return ['ratioLow'];
  if (ratio > max) return ['ratioHigh'];
  return [];
}

function getTemperatureConditions(method, brew) {
  const range = getTemperatureRange(method, brew);
  if (range === null) return [];
  if (brew.tempC < range.min) return ['tempLow'];
  if (brew.tempC > range.max) return ['tempHigh'];
  return [];
}

/** Returns the new temperature, or null if it cannot move in the direction of `offset`. */
function computeTemperature(method, brew, { reset, offset }) {
  const range = getTemperatureRange(method, brew);
  if (range === null) return null;
  if (reset) return method.tempC;
  const tempC = clampToRange(Math.round(brew.tempC + offset), range);
  return Math.sign(tempC - brew.tempC) === Math.sign(offset) ? tempC : null;
}

function stepWeight(weightG, { fraction, resolution }) {
  const stepCount = Math.max(1, Math.round((weightG * Math.abs(fraction)) / resolution));
  return roundTo(weightG + Math.sign(fraction) * stepCount * resolution, 2);
}

/** Returns the new weight, or null if it leaves the brewer's capacity or ratio range. */
function computeWeight(method, brew, change) {
  if (BREWER_RULES[method.brewerType].hasFixedDose) return null;
  const weightG = change.reset
    ? getRecipeWater(method, brew.coffeeG)
    : stepWeight(brew[change.field], change);
  const { coffeeG, waterG } = { ...brew, [change.field]: weightG };
  const isValid =
    isInRange(coffeeG, method.doseRangeG) &&
    isInRange(waterG, getWaterRange(method)) &&
    isInRange(waterG / coffeeG, getRatioRange(method));
  return isValid ? weightG : null;
}

function formatDose(method, { coffeeG, waterG }) {
  return method.waterKind === 'yield'
    ? `${formatGrams(coffeeG)} in, ${formatGrams(waterG)} out`
    : `${formatGrams(coffeeG)} of coffee to ${formatGrams(waterG)} of water`;
}

function formatTimeDifference(method, brew) {
  const differenceSec = Math.abs(brew.brewTimeSec - method.totalTimeSec);
  const resolutionSec = differenceSec > MAX_EXACT_DIFFERENCE_SEC ? 60 : 1;
  return formatDuration(Math.round(differenceSec / resolutionSec) * resolutionSec);
}

export function formatFieldValue(field, value) {
  return field === 'tempC' ? formatCelsius(value) : formatGrams(value);
}

function renderAdviceText(template, { method, brew, taste, change }) {
  const formatters = {
    taste: () => TASTE_LABELS[taste],
    dose: () => formatDose(method, brew),
    ratio: () => formatRatio(computeRatio(brew)),
    recipeTime: () => formatDuration(method.totalTimeSec),
    timeDifference: () => formatTimeDifference(method, brew),
    from: () => formatFieldValue(change.field, brew[change.field]),
    to: () => formatFieldValue(change.field, change.value),
  };
  return template.replace(/\{(\w+)\}/g, (_, name) => formatters[name]());
}

/** Returns null if `adjustment` names no number, and a null `value` if its number is impossible. */
function computeChange(method, brew, adjustment) {
  const { change } = ADJUSTMENTS[adjustment];
  if (!change) return null;
  const computeValue = change.field === 'tempC' ? computeTemperature : computeWeight;
  return { field: change.field, value: computeValue(method, brew, change) };
}

/**
 * Returns the one change to make to the next brew of `method`.
 *
 * @param {object} method An unscaled method from the bundled data.
 * @param {{ coffeeG: number, waterG: number, tempC: ?number, brewTimeSec: ?number }} brew
 * @param {keyof TASTE_LABELS} taste
 * @returns {TasteAdvice}
 */
export function getTasteAdvice(method, brew, taste) {
  const conditions = [
    'always',
    ...getTimeConditions(method, brew),
    ...getRatioConditions(method, brew),
    ...getTemperatureConditions(method, brew),
  ];
  const brewerRules = BREWER_RULES[method.brewerType].rulesByTaste[taste] ?? [];

  const { when, adjustment, change } = [...COMMON_RULES[taste], ...brewerRules]
    .map((rule) => ({ when: 'always', ...rule }))
    .filter((rule) => conditions.includes(rule.when))
    .map((rule) => ({ ...rule, change: computeChange(method, brew, rule.adjustment) }))
    .find((rule) => rule.change === null || rule.change.value !== null);

  const template = `${OBSERVATIONS[when]}: ${ADJUSTMENTS[adjustment].instruction}`;
  return { adjustment, text: renderAdviceText(template, { method, brew, taste, change }), change };
}
