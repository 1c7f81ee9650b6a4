import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildInstruction } from '../model/instruction.js';
import { loadRecipes } from '../recipes.js';

const recipes = await loadRecipes();

function getInstruction(methodName) {
  return buildInstruction(recipes.find((recipe) => recipe.name === methodName));
}

describe('buildInstruction', () => {
  const ruleCases = [
    ['keeps the model on brewing', /only questions about brewing coffee/],
    ['asks for short plain text', /short plain text/],
    ['asks for one change at a time', /one change at a time/],
  ];
  for (const [name, expected] of ruleCases) {
    it(name, () => {
      assert.match(getInstruction('V60'), expected);
    });
  }

  it('states the weights and ratio as the recipe card shows them', () => {
    assert.match(getInstruction('V60'), /^Coffee: 15 g\nWater: 250 g\nRatio: 1:16\.7$/m);
  });

  it("labels an espresso's water as its yield", () => {
    assert.match(getInstruction('Espresso'), /^Yield: 36 g \(in the cup\)$/m);
  });

  it('includes the figures, ingredients and steps of every method', () => {
    for (const recipe of recipes) {
      const instruction = buildInstruction(recipe);
      const expectedParts = [
        `Method: ${recipe.name}`,
        `Coffee: ${recipe.coffeeG} g`,
        `: ${recipe.waterG} g`,
        `Grind: ${recipe.grind}`,
        `Temperature: ${recipe.tempC ?? 'Cold'}`,
        `Bloom: ${recipe.bloomWaterG ?? 'None'}`,
        ...recipe.ingredients.map(({ name, weightG }) => `${name}: ${weightG} g`),
        ...recipe.preparation,
        ...recipe.steps.map((step) => step.text),
      ];
      const missingParts = expectedParts.filter((part) => !instruction.includes(part));

      assert.deepEqual(missingParts, [], recipe.name);
    }
  });

  it('leaves no placeholder or missing value in any method', () => {
    for (const recipe of recipes) {
      assert.doesNotMatch(buildInstruction(recipe), /[{}]|undefined|null|NaN|\[object/);
    }
  });
});
