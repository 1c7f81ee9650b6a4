import { FREE_DAILY_ASK_LIMIT } from './limits.js';

/**
 * @typedef {object} Quota
 * @property {Record<string, number>} countsByDay Asks charged to each local day.
 * @property {{ askId: string, localDay: string } | null} pendingCharge The refundable charge.
 */

/** @type {Quota} */
export const EMPTY_QUOTA = { countsByDay: {}, pendingCharge: null };

export function getRemainingAskCount(quota, localDay) {
  return Math.max(0, FREE_DAILY_ASK_LIMIT - (quota.countsByDay[localDay] ?? 0));
}

function addToCount({ countsByDay }, localDay, delta) {
  return { ...countsByDay, [localDay]: (countsByDay[localDay] ?? 0) + delta };
}

export function chargeAsk(quota, { id, localDay }) {
  return { countsByDay: addToCount(quota, localDay, 1), pendingCharge: { askId: id, localDay } };
}

export function confirmCharge(quota) {
  return { ...quota, pendingCharge: null };
}

/** Refunds the pending charge to the day on which it was counted. Idempotent. */
export function refundCharge(quota) {
  if (quota.pendingCharge === null) return quota;
  return { countsByDay: addToCount(quota, quota.pendingCharge.localDay, -1), pendingCharge: null };
}
