/**
 * @typedef {object} TasteRule
 * @property {keyof ADJUSTMENTS} adjustment
 * @property {keyof OBSERVATIONS} [when] A condition that the brew must meet. Omit to match any brew.
 */

/**
 * @typedef {object} BrewerRules
 * @property {number} timeTolerance Fraction of `totalTimeSec` within which a brew is on time.
 * @property {{ min: number, max: number }} ratioFactors Ratio range, as factors of the recipe's.
 * @property {{ min: number, max: number } | null} tempOffsetsC Temperature range, as offsets from
 *   the recipe's. Null where the user cannot set a temperature.
 * @property {boolean} [hasFixedDose] Whether the size of the brewer sets both weights.
 * @property {Record<string, TasteRule[]>} rulesByTaste The first rule that matches and whose change
 *   is within range applies, so each list ends with a rule that has no condition and no change.
 */

export const TASTE_LABELS = {
  sour: 'sour',
  bitter: 'bitter',
  dry: 'dry',
  weak: 'weak',
  strong: 'strong',
  balanced: 'just right',
};

/** The opening of the advice, by the condition of the rule that applied. */
export const OBSERVATIONS = {
  always: 'It tasted {taste}',
  fast: 'It ran {timeDifference} fast and tasted {taste}',
  onTime: 'It ran on time and tasted {taste}',
  slow: 'It ran {timeDifference} slow and tasted {taste}',
  short: 'It ended {timeDifference} early and tasted {taste}',
  long: 'It went {timeDifference} over and tasted {taste}',
  ratioLow: 'At {ratio} it had little water for its coffee and tasted {taste}',
  ratioHigh: 'At {ratio} it had a lot of water for its coffee and tasted {taste}',
  tempLow: 'The water was cool for this recipe and it tasted {taste}',
  tempHigh: 'The water was hot for this recipe and it tasted {taste}',
};

/**
 * The keys are stable ids. A `change` sets `field` in one of three ways: to the recipe's value
 * (`reset`), by a fixed amount (`offset`), or by a `fraction` rounded to a multiple of `resolution`.
 */
export const ADJUSTMENTS = {
  keepRecipe: { instruction: 'keep the same grind and {dose}.' },

  grindFiner: { instruction: 'grind one step finer and keep {dose}.' },
  grindCoarser: { instruction: 'grind one step coarser and keep {dose}.' },

  raiseTemperature: {
    instruction: 'raise the water from {from} to {to} to draw out more sweetness.',
    change: { field: 'tempC', offset: 2 },
  },
  lowerTemperature: {
    instruction: 'lower the water from {from} to {to} to draw out less bitterness.',
    change: { field: 'tempC', offset: -2 },
  },
  startHotter: {
    instruction: 'start with water at {to} instead of {from}, so it brews sooner and hotter.',
    change: { field: 'tempC', offset: 5 },
  },
  resetTemperature: {
    instruction: 'go from {from} back to {to}.',
    change: { field: 'tempC', reset: true },
  },

  increaseCoffee: {
    instruction: 'use {to} of coffee instead of {from}, with the same water.',
    change: { field: 'coffeeG', fraction: 0.06, resolution: 0.5 },
  },
  decreaseCoffee: {
    instruction: 'use {to} of coffee instead of {from}, with the same water.',
    change: { field: 'coffeeG', fraction: -0.06, resolution: 0.5 },
  },
  increaseWater: {
    instruction: 'use {to} of water instead of {from}, with the same coffee.',
    change: { field: 'waterG', fraction: 0.06, resolution: 5 },
  },
  decreaseWater: {
    instruction: 'use {to} of water instead of {from}, with the same coffee.',
    change: { field: 'waterG', fraction: -0.06, resolution: 5 },
  },
  increaseYield: {
    instruction: 'let the shot run to {to} instead of {from}, with the same dose and grind.',
    change: { field: 'waterG', fraction: 0.1, resolution: 1 },
  },
  decreaseYield: {
    instruction: 'stop the shot at {to} instead of {from}, with the same dose and grind.',
    change: { field: 'waterG', fraction: -0.1, resolution: 1 },
  },
  resetRatio: {
    instruction:
      'aim for {to} instead of {from} with the same coffee, which is the recipe’s ratio.',
    change: { field: 'waterG', reset: true },
  },
  returnToRecipe: { instruction: 'go back to the recipe’s own proportions.' },
  dilute: { instruction: 'brew it the same way and add a splash of water to the cup.' },

  brewFullTime: { instruction: 'give it the recipe’s full {recipeTime} to draw out more flavour.' },
  stopOnTime: { instruction: 'stop at the recipe’s {recipeTime}, before it turns harsh.' },
  slowDownDrip: { instruction: 'close the valve a little, so it takes the recipe’s {recipeTime}.' },
  speedUpDrip: { instruction: 'open the valve a little, so it takes the recipe’s {recipeTime}.' },
  lowerHeat: {
    instruction: 'turn the heat down, so the whole brew takes the recipe’s {recipeTime}.',
  },
  raiseHeat: {
    instruction: 'turn the heat up a little, so the whole brew takes the recipe’s {recipeTime}.',
  },

  fixChannelling: {
    instruction:
      'that points to channelling, where water cuts a path through the coffee. Keep the grind, stir out every clump and tamp level.',
  },
  pourEvenly: {
    instruction:
      'water is probably missing part of the bed. Keep the grind and pour low and evenly, wetting every ground in the bloom.',
  },
  levelBed: {
    instruction:
      'water is probably missing part of the bed. Keep the grind and shake the coffee level without packing it down.',
  },
  removeFromHeatSooner: {
    instruction: 'take it off the heat sooner, as the last and hottest seconds are the harshest.',
  },
  simmerGently: { instruction: 'turn the heat down until it barely bubbles. Boiling is harsh.' },
  raiseFoamTwice: {
    instruction: 'let the foam sink and raise it a second time, to brew it a little longer.',
  },
  settleUndisturbed: {
    instruction: 'that is fine silt. Keep it quite still while it settles and leave the dregs.',
  },
};

/** Checked before a brewer's own rules: a ratio or temperature that is out of range comes first. */
export const COMMON_RULES = {
  sour: [
    { when: 'tempLow', adjustment: 'resetTemperature' },
    { when: 'ratioLow', adjustment: 'resetRatio' },
    { when: 'ratioLow', adjustment: 'returnToRecipe' },
  ],
  bitter: [
    { when: 'tempHigh', adjustment: 'resetTemperature' },
    { when: 'ratioHigh', adjustment: 'resetRatio' },
    { when: 'ratioHigh', adjustment: 'returnToRecipe' },
  ],
  dry: [
    { when: 'ratioHigh', adjustment: 'resetRatio' },
    { when: 'ratioHigh', adjustment: 'returnToRecipe' },
    { when: 'tempHigh', adjustment: 'resetTemperature' },
  ],
  weak: [
    { when: 'ratioHigh', adjustment: 'resetRatio' },
    { when: 'ratioHigh', adjustment: 'returnToRecipe' },
    { when: 'tempLow', adjustment: 'resetTemperature' },
  ],
  strong: [
    { when: 'ratioLow', adjustment: 'resetRatio' },
    { when: 'ratioLow', adjustment: 'returnToRecipe' },
  ],
  balanced: [{ adjustment: 'keepRecipe' }],
};

const STRENGTHEN_RULES = [{ adjustment: 'increaseCoffee' }, { adjustment: 'decreaseWater' }];

const WEAKEN_RULES = [
  { adjustment: 'decreaseCoffee' },
  { adjustment: 'increaseWater' },
  { adjustment: 'dilute' },
];

/** Rules for brewers where water drains through the bed, so that the time reflects the grind. */
function createDripRules(unevenFlowAdjustment) {
  return {
    sour: [
      { when: 'fast', adjustment: 'grindFiner' },
      { when: 'slow', adjustment: 'raiseTemperature' },
      { when: 'slow', adjustment: unevenFlowAdjustment },
      { when: 'onTime', adjustment: 'raiseTemperature' },
      { adjustment: 'grindFiner' },
    ],
    bitter: [
      { when: 'slow', adjustment: 'grindCoarser' },
      { when: 'fast', adjustment: 'lowerTemperature' },
      { when: 'fast', adjustment: unevenFlowAdjustment },
      { when: 'onTime', adjustment: 'lowerTemperature' },
      { adjustment: 'grindCoarser' },
    ],
    dry: [
      { when: 'slow', adjustment: 'grindCoarser' },
      { when: 'fast', adjustment: unevenFlowAdjustment },
      { adjustment: 'grindCoarser' },
    ],
    weak: [
      { when: 'fast', adjustment: 'grindFiner' },
      ...STRENGTHEN_RULES,
      { when: 'slow', adjustment: unevenFlowAdjustment },
      { adjustment: 'grindFiner' },
    ],
    strong: WEAKEN_RULES,
  };
}

// The user sets the length of a steep, so the time says nothing about the grind.
const STEEP_RULES = {
  sour: [
    { when: 'short', adjustment: 'brewFullTime' },
    { adjustment: 'raiseTemperature' },
    { adjustment: 'grindFiner' },
  ],
  bitter: [
    { when: 'long', adjustment: 'stopOnTime' },
    { adjustment: 'lowerTemperature' },
    { adjustment: 'grindCoarser' },
  ],
  dry: [{ when: 'long', adjustment: 'stopOnTime' }, { adjustment: 'grindCoarser' }],
  weak: [
    { when: 'short', adjustment: 'brewFullTime' },
    ...STRENGTHEN_RULES,
    { adjustment: 'grindFiner' },
  ],
  strong: WEAKEN_RULES,
};

const SIMMER_RULES = {
  ...STEEP_RULES,
  bitter: [{ when: 'long', adjustment: 'stopOnTime' }, { adjustment: 'simmerGently' }],
};

// The standard fixes the ratio and the temperature, and a tasting has no end time.
const CUPPING_RULES = {
  sour: [{ adjustment: 'grindFiner' }],
  bitter: [{ adjustment: 'grindCoarser' }],
  dry: [{ adjustment: 'grindCoarser' }],
  weak: [{ adjustment: 'grindFiner' }],
  strong: [{ adjustment: 'grindCoarser' }],
};

// The basket sets the dose, so the yield is the only weight that changes.
const ESPRESSO_RULES = {
  sour: [
    { when: 'fast', adjustment: 'grindFiner' },
    { when: 'slow', adjustment: 'fixChannelling' },
    { when: 'onTime', adjustment: 'increaseYield' },
    { when: 'onTime', adjustment: 'raiseTemperature' },
    { adjustment: 'grindFiner' },
  ],
  bitter: [
    { when: 'slow', adjustment: 'grindCoarser' },
    { when: 'fast', adjustment: 'fixChannelling' },
    { when: 'onTime', adjustment: 'decreaseYield' },
    { when: 'onTime', adjustment: 'lowerTemperature' },
    { adjustment: 'grindCoarser' },
  ],
  dry: [{ when: 'slow', adjustment: 'grindCoarser' }, { adjustment: 'fixChannelling' }],
  weak: [
    { when: 'fast', adjustment: 'grindFiner' },
    { adjustment: 'decreaseYield' },
    { when: 'slow', adjustment: 'fixChannelling' },
    { adjustment: 'grindFiner' },
  ],
  strong: [{ adjustment: 'increaseYield' }, { adjustment: 'dilute' }],
};

// The time mostly reflects the heat under the pot.
const MOKA_RULES = {
  sour: [
    { when: 'fast', adjustment: 'lowerHeat' },
    { adjustment: 'startHotter' },
    { when: 'slow', adjustment: 'levelBed' },
    { adjustment: 'grindFiner' },
  ],
  bitter: [
    { when: 'fast', adjustment: 'lowerHeat' },
    { when: 'slow', adjustment: 'grindCoarser' },
    { adjustment: 'removeFromHeatSooner' },
  ],
  dry: [{ when: 'fast', adjustment: 'lowerHeat' }, { adjustment: 'grindCoarser' }],
  weak: [
    { when: 'fast', adjustment: 'lowerHeat' },
    { when: 'slow', adjustment: 'levelBed' },
    { adjustment: 'grindFiner' },
  ],
  strong: [{ adjustment: 'dilute' }],
};

// The grind is always powder, so the flame controls the extraction.
const CEZVE_RULES = {
  sour: [{ when: 'fast', adjustment: 'lowerHeat' }, { adjustment: 'raiseFoamTwice' }],
  bitter: [{ when: 'slow', adjustment: 'raiseHeat' }, { adjustment: 'removeFromHeatSooner' }],
  dry: [{ adjustment: 'settleUndisturbed' }],
  weak: [
    { when: 'fast', adjustment: 'lowerHeat' },
    ...STRENGTHEN_RULES,
    { adjustment: 'raiseFoamTwice' },
  ],
  strong: WEAKEN_RULES,
};

// The valve sets the time.
const COLD_DRIP_RULES = {
  sour: [{ when: 'fast', adjustment: 'slowDownDrip' }, { adjustment: 'grindFiner' }],
  bitter: [{ when: 'slow', adjustment: 'speedUpDrip' }, { adjustment: 'grindCoarser' }],
  dry: [{ when: 'slow', adjustment: 'speedUpDrip' }, { adjustment: 'grindCoarser' }],
  weak: [
    { when: 'fast', adjustment: 'slowDownDrip' },
    ...STRENGTHEN_RULES,
    { adjustment: 'grindFiner' },
  ],
  strong: WEAKEN_RULES,
};

const DEFAULTS = {
  timeTolerance: 0.15,
  ratioFactors: { min: 0.8, max: 1.15 },
  tempOffsetsC: { min: -10, max: 5 },
};

// Pots differ widely in how much water they hold for a full basket.
const FIXED_DOSE_DEFAULTS = {
  ...DEFAULTS,
  timeTolerance: 0.3,
  ratioFactors: { min: 0.6, max: 1.7 },
  hasFixedDose: true,
};

const SIMMER_DEFAULTS = { ...DEFAULTS, timeTolerance: 0.25, tempOffsetsC: null };

/** @type {Record<string, BrewerRules>} Keyed by a method's `brewerType`. */
export const BREWER_RULES = {
  dripper: { ...DEFAULTS, rulesByTaste: createDripRules('pourEvenly') },
  metalDripFilter: { ...DEFAULTS, timeTolerance: 0.2, rulesByTaste: createDripRules('levelBed') },
  steeper: { ...DEFAULTS, rulesByTaste: STEEP_RULES },
  cuppingBowl: { ...DEFAULTS, tempOffsetsC: { min: -3, max: 3 }, rulesByTaste: CUPPING_RULES },
  espressoMachine: {
    timeTolerance: 0.12,
    ratioFactors: { min: 0.75, max: 1.25 },
    tempOffsetsC: { min: -5, max: 3 },
    rulesByTaste: ESPRESSO_RULES,
  },
  mokaPot: {
    ...FIXED_DOSE_DEFAULTS,
    tempOffsetsC: { min: -15, max: 15 },
    rulesByTaste: MOKA_RULES,
  },
  flipPot: { ...FIXED_DOSE_DEFAULTS, rulesByTaste: createDripRules('levelBed') },
  percolator: { ...SIMMER_DEFAULTS, rulesByTaste: SIMMER_RULES },
  simmeringPot: {
    ...SIMMER_DEFAULTS,
    rulesByTaste: {
      ...SIMMER_RULES,
      dry: [{ when: 'long', adjustment: 'stopOnTime' }, { adjustment: 'settleUndisturbed' }],
    },
  },
  cezve: { ...DEFAULTS, tempOffsetsC: null, rulesByTaste: CEZVE_RULES },
  coldSteeper: { ...DEFAULTS, tempOffsetsC: null, rulesByTaste: STEEP_RULES },
  coldDripper: {
    ...DEFAULTS,
    timeTolerance: 0.25,
    tempOffsetsC: null,
    rulesByTaste: COLD_DRIP_RULES,
  },
};
