/**
 * @typedef {object} TasteRule
 * @property {string} adjustment A key of ADJUSTMENTS in tasteAdjustments.js.
 * @property {string} [when] A key of OBSERVATIONS that the brew must meet. Omit to match any brew.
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
