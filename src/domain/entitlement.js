/**
 * @typedef {object} Entitlement
 * @property {'none' | 'monthly' | 'yearly' | 'lifetime'} plan
 * @property {'inactive' | 'active' | 'expired'} status
 * @property {string | null} purchaseRef
 * @property {string | null} expiresAt ISO timestamp. Null for `none` and `lifetime`.
 * @property {string} token
 * @property {string | null} checkedAt ISO timestamp of the store's last answer.
 */

const DAY_MS = 24 * 60 * 60 * 1000;
const CHECK_INTERVAL_MS = DAY_MS;
const OFFLINE_GRACE_MS = 3 * DAY_MS;

export const PLAN_IDS = ['monthly', 'yearly', 'lifetime'];

/** @type {Entitlement} */
export const NO_ENTITLEMENT = {
  plan: 'none',
  status: 'inactive',
  purchaseRef: null,
  expiresAt: null,
  token: '',
  checkedAt: null,
};

export function isSubscription({ plan }) {
  return plan === 'monthly' || plan === 'yearly';
}

/** Returns the last wall time at which `entitlement` grants Pro without a new store answer. */
function getProDeadlineMs({ plan, status, expiresAt }) {
  if (plan === 'none' || status === 'inactive') return -Infinity;
  if (plan === 'lifetime') return Infinity;
  return status === 'active' ? Date.parse(expiresAt) + OFFLINE_GRACE_MS : -Infinity;
}

export function isProAt(entitlement, wallMs) {
  return wallMs <= getProDeadlineMs(entitlement);
}

/** True if replacing `current` with `candidate` would end Pro earlier. */
export function isDowngrade(current, candidate) {
  return getProDeadlineMs(candidate) < getProDeadlineMs(current);
}

/** A `checkedAt` in the future means that the clock was changed, so a check is due. */
export function isCheckDue({ checkedAt }, wallMs) {
  if (checkedAt === null) return true;
  const ageMs = wallMs - Date.parse(checkedAt);
  return ageMs < 0 || ageMs >= CHECK_INTERVAL_MS;
}
