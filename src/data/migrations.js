/**
 * `MIGRATIONS[n - 1]` converts data of format n to format n + 1. It is called as
 * `migrate(kind, data)`, where `kind` is a collection or document name, and returns the new data.
 */
const MIGRATIONS = [];

export const CURRENT_FORMAT = MIGRATIONS.length + 1;

export function isFormatNumber(value) {
  return Number.isInteger(value) && value >= 1;
}

export function migrateData({ kind, format, data }, migrations = MIGRATIONS) {
  return migrations.slice(format - 1).reduce((result, migrate) => migrate(kind, result), data);
}
