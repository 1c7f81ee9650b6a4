import { findEntryProblem, isTimestamp } from '../domain/brewEntry.js';
import { CodedError } from '../domain/CodedError.js';
import { formatDate } from '../domain/dates.js';
import { MAX_IMPORT_MEGABYTES } from '../domain/limits.js';
import { computeRatio } from '../domain/ratio.js';
import { forEachBatch } from './batches.js';
import { getMethod, isKnownMethodId } from './methods.js';
import { CURRENT_FORMAT, isFormatNumber, migrateData } from './migrations.js';

const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1_000_000;
const ZONED_TIMESTAMP = /^(\d{4}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export function createLogFile(entries, localDay) {
  const entryLines = entries.map((entry) => `\n  ${JSON.stringify(entry)}`);
  return {
    name: `pourwell-log-${localDay}.json`,
    text: `{ "format": ${CURRENT_FORMAT}, "entries": [${entryLines.join(',')}\n] }\n`,
  };
}

/** Converts a valid ISO 8601 timestamp to UTC. Any other `value` is returned for validation. */
function normalizeTimestamp(value) {
  const match = typeof value === 'string' && ZONED_TIMESTAMP.exec(value);
  if (!match || Number.isNaN(Date.parse(value))) return value;
  // Date.parse accepts 30 February and moves it into March.
  const isCalendarDate = new Date(match[1]).toISOString().startsWith(match[1]);
  return isCalendarDate ? new Date(value).toISOString() : null;
}

function normalizeEntry(source) {
  return {
    id: source.id,
    methodId: source.methodId,
    brewedAt: normalizeTimestamp(source.brewedAt),
    coffeeG: source.coffeeG,
    waterG: source.waterG,
    ratio: computeRatio(source),
    grindNote: source.grindNote ?? '',
    tempC: source.tempC ?? null,
    brewTimeSec: source.brewTimeSec ?? null,
    rating: source.rating ?? null,
    notes: source.notes ?? '',
    ...(source.taste ? { taste: source.taste } : {}),
    createdAt: normalizeTimestamp(source.createdAt),
    updatedAt: normalizeTimestamp(source.updatedAt),
  };
}

function describeEntry(entry, index) {
  const details = [
    getMethod(entry.methodId)?.name,
    isTimestamp(entry.brewedAt) && formatDate(entry.brewedAt),
  ].filter(Boolean);
  return `Entry ${index + 1}${details.length > 0 ? ` (${details.join(', ')})` : ''}`;
}

function parseLogDocument(text) {
  let logDocument;
  try {
    // trim() also removes a byte-order mark.
    logDocument = JSON.parse(text.trim());
  } catch (cause) {
    throw new CodedError('invalidJson', 'The file is not valid JSON.', { cause });
  }
  const { format, entries } = logDocument ?? {};
  if (isFormatNumber(format) && format > CURRENT_FORMAT) {
    throw new CodedError('newerFormat', `File format ${format} is above ${CURRENT_FORMAT}.`);
  }
  if (!isFormatNumber(format) || !Array.isArray(entries)) {
    throw new CodedError('notALog', 'The file needs an integer "format" and an "entries" array.');
  }
  return { format, entries };
}

/**
 * Reads an exported log. Resolves to the valid `entries` and to one sentence in `problems` for each
 * invalid entry. Rejects with the code `tooLarge`, `invalidJson`, `notALog` or `newerFormat`.
 *
 * @param {import('../services/fileExchange.js').PickedFile} file
 */
export async function readLogFile(file, onProgress) {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    throw new CodedError(
      'tooLarge',
      `File size ${file.sizeBytes} exceeds ${MAX_IMPORT_BYTES} bytes.`,
    );
  }
  const { format, entries: sources } = parseLogDocument(await file.readText());

  const result = { entries: [], problems: [] };
  function validateBatch(batch, startIndex) {
    batch.forEach((source, offset) => {
      const entry = normalizeEntry(migrateData({ kind: 'entry', format, data: source ?? {} }));
      const problem = findEntryProblem(entry, isKnownMethodId);
      if (problem) {
        result.problems.push(`${describeEntry(entry, startIndex + offset)}: ${problem}.`);
      } else {
        result.entries.push(entry);
      }
    });
  }
  await forEachBatch(sources, validateBatch, onProgress);
  return result;
}
