import { readFile } from 'node:fs/promises';

import { buildRecipe } from '../src/domain/recipe.js';

const METHODS_URL = new URL('../assets/data/methods.json', import.meta.url);

/** Loads the recipes from the file that the app bundles. */
export async function loadRecipes() {
  const methods = JSON.parse(await readFile(METHODS_URL, 'utf8'));
  return methods.map((method) => buildRecipe(method));
}
