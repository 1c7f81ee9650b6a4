// The adjustments and their wording. tasteRules.js decides which one applies.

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
