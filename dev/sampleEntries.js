import { createEntry } from '../src/domain/brewEntry.js';
import { roundTo } from '../src/domain/rounding.js';

const INTERVAL_MS = (23 * 60 + 47) * 60 * 1000;
const RATINGS = [5, 3, 4, 4, 5, 2, 4, null, 3, 4, 1];
const NOTES = ['Peach and black tea', 'Cocoa, a little dry', '', 'Sweet and round', 'Thin finish'];

/** Returns a repeatable value from -1 to 1 for `index`. Values near 0 are the most frequent. */
function getVariation(index, seed) {
  return (Math.sin(index * seed) + Math.sin(index * index * seed)) / 2;
}

/** Returns `count` BrewEntries that cycle through `methods`, about one a day back from `newestMs`. */
export function createSampleEntries({ methods, count, newestMs, createId }) {
  return Array.from({ length: count }, (_, index) => {
    const method = methods[index % methods.length];
    const brewedAtMs = newestMs - index * INTERVAL_MS;
    const fields = {
      methodId: method.id,
      brewedAt: new Date(brewedAtMs).toISOString(),
      coffeeG: method.coffeeG,
      waterG: roundTo(method.waterG * (1 + 0.1 * getVariation(index, 1.7)), 0),
      grindNote: `${method.grindLevel * 5 + (index % 3)} clicks`,
      tempC: method.tempC,
      brewTimeSec: roundTo(method.totalTimeSec * (1 + 0.2 * getVariation(index, 2.9)), 0),
      rating: RATINGS[index % RATINGS.length],
      notes: NOTES[index % NOTES.length],
    };
    return createEntry(createId(index), fields, brewedAtMs);
  });
}
