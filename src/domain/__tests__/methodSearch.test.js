import { METHODS } from '../../data/methods.js';
import { searchMethods } from '../methodSearch.js';

function searchIds(query, family) {
  return searchMethods(METHODS, query, family).map(({ id }) => id);
}

test.each([
  ['v60', 'v60'],
  ['V-60', 'v60'],
  ['  FRENCH   press ', 'french-press'],
  ['frenchpress', 'french-press'],
  ['press french', 'french-press'],
  ['cafetiere', 'french-press'],
  ['cafetière', 'french-press'],
  ['cafetie\u0300re', 'french-press'],
  ['cezve', 'turkish-coffee'],
  ['TÜRK KAHVESİ', 'turkish-coffee'],
  ['ca phe sua da', 'vietnamese-phin'],
  ['Chemex. ', 'chemex'],
])('%j finds only %s', (query, methodId) => {
  expect(searchIds(query)).toEqual([methodId]);
});

test.each(['', '   '])('%j lists all 25 methods', (query) => {
  expect(searchIds(query)).toHaveLength(25);
});

test.each(['teapot', '(', '[a-z]*', '\\'])('%j finds nothing', (query) => {
  expect(searchIds(query)).toEqual([]);
});

test('a method stays listed at every keystroke of its name', () => {
  for (const { id, name } of METHODS) {
    const prefixes = [...name].map((_, index) => name.slice(0, index + 1));
    expect(prefixes.filter((prefix) => !searchIds(prefix).includes(id))).toEqual([]);
  }
});

test('the query combines with the family', () => {
  expect(searchIds('espresso', 'stovetop')).toEqual(['moka-pot']);
  expect(searchIds('cezve', 'pourover')).toEqual([]);
});
