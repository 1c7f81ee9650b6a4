import {
  formatBrewTime,
  formatCelsius,
  formatDuration,
  formatFahrenheit,
  formatGrams,
} from './format.js';
import { formatRatio } from './ratio.js';

// Each describe function returns one figure of a recipe card as { label, value, note }.

const WATER_NOTES = { yield: 'in the cup', withIce: 'ice included' };

const TEMPERATURE_NOTES = {
  machine: 'at the machine',
  starting: 'starting water',
  pot: 'in the pot',
  room: 'room temperature',
  fridge: 'in the fridge',
  iced: 'iced water',
};

export function getWaterLabel(method) {
  return method.waterKind === 'yield' ? 'Yield' : 'Water';
}

export function describeCoffee(recipe) {
  return { label: 'Coffee', value: formatGrams(recipe.coffeeG) };
}

export function describeWater(recipe) {
  return {
    label: getWaterLabel(recipe),
    value: formatGrams(recipe.waterG),
    note: WATER_NOTES[recipe.waterKind],
  };
}

export function describeRatio(recipe) {
  return { label: 'Ratio', value: formatRatio(recipe.ratio) };
}

export function describeGrind(recipe) {
  return { label: 'Grind', value: recipe.grind, note: `like ${recipe.grindLikeness}` };
}

export function describeTemperature({ tempC, tempKind }) {
  const meaning = TEMPERATURE_NOTES[tempKind];
  if (tempC === null) return { label: 'Temperature', value: 'Cold', note: meaning };
  return {
    label: 'Temperature',
    value: formatCelsius(tempC),
    note: [formatFahrenheit(tempC), meaning].filter(Boolean).join(', '),
  };
}

export function describeBloom({ bloomWaterG, bloomSec }) {
  if (bloomWaterG === null) return { label: 'Bloom', value: 'None' };
  return { label: 'Bloom', value: formatGrams(bloomWaterG), note: formatDuration(bloomSec) };
}

/** The recipe card, as both Method detail and the coach's instruction present it. */
export function listRecipeFigures(recipe) {
  return [
    describeCoffee(recipe),
    describeWater(recipe),
    describeRatio(recipe),
    describeGrind(recipe),
    describeTemperature(recipe),
    describeBloom(recipe),
  ];
}

/** Summarizes a log entry or a tasting in one line: "15 g to 250 g · 2:45 · Grind: 22 clicks". */
export function summarizeBrew({ coffeeG, waterG, brewTimeSec, grindNote }) {
  const parts = [`${formatGrams(coffeeG)} to ${formatGrams(waterG)}`];
  if (brewTimeSec !== null) parts.push(formatBrewTime(brewTimeSec));
  if (grindNote.trim() !== '') parts.push(`Grind: ${grindNote}`);
  return parts.join(' · ');
}
