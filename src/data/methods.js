import methods from '../../assets/data/methods.json';
import { computeRatio } from '../domain/ratio.js';

/** The bundled methods. docs/recipes.md describes their fields. */
export const METHODS = methods.map((method) => ({ ...method, ratio: computeRatio(method) }));

const METHODS_BY_ID = new Map(METHODS.map((method) => [method.id, method]));

export function getMethod(methodId) {
  return METHODS_BY_ID.get(methodId);
}

export function isKnownMethodId(methodId) {
  return METHODS_BY_ID.has(methodId);
}
