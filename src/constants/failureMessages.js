import { MAX_IMPORT_MEGABYTES } from '../domain/limits.js';

// What users read for each error code. An error without a known code gets the fallback.

const STORAGE_MESSAGE =
  'Your phone’s storage refused the change. Free up some space and try again.';

const LOG_MESSAGES = {
  logUnreadable: 'Your log could not be read, so nothing was changed. Try again.',
};

const LOG_FILE_MESSAGES = {
  ...LOG_MESSAGES,
  tooLarge: `That file is over ${MAX_IMPORT_MEGABYTES} MB, which is more than Pourwell can import.`,
  invalidJson:
    'That file is not a Pourwell log, or it is incomplete. Choose the JSON file made by Export log, saved as UTF-8.',
  notALog: 'That file is not a Pourwell log. Choose the JSON file made by Export log.',
  newerFormat: 'That log comes from a newer Pourwell. Update the app to import it.',
};

const COACH_MESSAGES = {
  offline: "You're offline — try again when connected",
  timeout: 'The coach took too long to answer.',
  busy: 'The coach is busy right now. Try again later.',
  badResponse: 'The coach could not answer. On public Wi-Fi, check that you have signed in.',
  notConfigured:
    'The coach is not set up in this build. Taste advice on each method works without it.',
  interrupted: 'Pourwell closed before the answer arrived.',
};

const BILLING_MESSAGES = {
  cancelled: 'Purchase cancelled. You have not been charged.',
  refused: 'The payment was refused and you have not been charged. Check your payment method.',
  unknownReference: 'No purchase has that reference. Check it and try again.',
  unavailable: 'Purchases are not available in this build.',
  expired: 'That subscription has ended, so there is nothing to restore.',
};

export function getLogFailureMessage(code) {
  return LOG_MESSAGES[code] ?? STORAGE_MESSAGE;
}

export function getLogFileFailureMessage(code) {
  return (
    LOG_FILE_MESSAGES[code] ??
    'That file could not be opened. Choose the JSON file made by Export log.'
  );
}

export function getCoachFailureMessage(code) {
  return COACH_MESSAGES[code] ?? STORAGE_MESSAGE;
}

export function getBillingFailureMessage(code) {
  return (
    BILLING_MESSAGES[code] ?? 'The store could not be reached. Check your connection and try again.'
  );
}
