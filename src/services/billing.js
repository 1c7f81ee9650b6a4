import { CodedError } from '../domain/CodedError.js';

/**
 * @typedef {object} Plan
 * @property {'monthly' | 'yearly' | 'lifetime'} id
 * @property {string} price The billed amount, formatted by the store in the user's currency.
 */

/** @typedef {Omit<import('../domain/entitlement.js').Entitlement, 'checkedAt'>} StoreEntitlement */

/**
 * An app store adapter. docs/billing.md specifies its behaviour.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(plan: Plan['id']) => Promise<StoreEntitlement>} buy
 * @property {(purchaseRef: string) => Promise<StoreEntitlement>} restore
 * @property {() => Promise<StoreEntitlement>} getEntitlement
 */

/** The rejection of a Billing call. `code` is `cancelled`, `refused`, `offline` or `unknownReference`. */
export class BillingError extends CodedError {}
