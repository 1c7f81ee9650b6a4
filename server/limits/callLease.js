import { randomUUID } from 'node:crypto';

import { CoachError, throwLimitStoreUnavailable } from '../errors.js';

/**
 * @typedef {object} LimitStore
 * @property {(ttlMs: number) => Promise<string>} getSalt Returns the current salt. If there is
 *   none, creates one that is discarded after `ttlMs`.
 * @property {(leaseId: string) => Promise<'acquired'|'daily_limit_reached'|'server_busy'>}
 *   acquireLease Counts one model call against both limits, or against neither if one is reached.
 * @property {(leaseId: string) => Promise<void>} releaseLease Ends the call. It stays in the daily
 *   count whatever its outcome, since a provider can bill a call that failed.
 */

/**
 * Runs `callModel` if the in-flight cap and the daily limit both allow it.
 * @param {LimitStore} limitStore
 */
export async function runWithCallLease(limitStore, logger, callModel) {
  const leaseId = randomUUID();
  const outcome = await limitStore.acquireLease(leaseId).catch(throwLimitStoreUnavailable);
  if (outcome !== 'acquired') throw new CoachError(outcome);

  try {
    return await callModel();
  } finally {
    // An unreleased lease expires by itself, so this failure must not discard the answer.
    await limitStore.releaseLease(leaseId).catch(() => logger.warn('Lease release failed'));
  }
}
