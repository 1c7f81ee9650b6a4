import { findEntryProblem, isTimestamp, TASTES } from '../domain/brewEntry.js';
import { COFFEE_RANGE_G, isInRange, WATER_RANGE_G } from '../domain/limits.js';
import { EMPTY_QUOTA } from '../domain/quota.js';
import { getMethod, isKnownMethodId } from './methods.js';
import { createRecordStorage } from './recordStorage.js';

// A validator may throw on an unexpected shape: recordStorage treats that as a damaged record.

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isValidParameters({ coffeeG, waterG, tempC, grindNote }) {
  return (
    isInRange(coffeeG, COFFEE_RANGE_G) &&
    isInRange(waterG, WATER_RANGE_G) &&
    (tempC === null || Number.isFinite(tempC)) &&
    typeof grindNote === 'string'
  );
}

function isValidAsk({ methodId, question, answer, status, askedAt }) {
  return (
    isKnownMethodId(methodId) &&
    typeof question === 'string' &&
    isTimestamp(askedAt) &&
    (status === 'answered' ? typeof answer === 'string' : ['pending', 'failed'].includes(status))
  );
}

function isValidQuota({ countsByDay, pendingCharge }) {
  return (
    Object.values(countsByDay).every(Number.isInteger) &&
    (pendingCharge === null || pendingCharge.localDay in countsByDay)
  );
}

function isValidBrew({ methodId, parameters, session, startedAt }) {
  const { steps } = getMethod(methodId);
  return (
    isValidParameters(parameters) &&
    isTimestamp(startedAt) &&
    ['paused', 'steeping'].includes(session.status) &&
    session.stepIndex in steps &&
    session.spentMs.length === steps.length &&
    [session.stepOffsetMs, session.awayMs, ...session.spentMs].every(Number.isFinite)
  );
}

function isValidTasting(tasting) {
  return TASTES.includes(tasting.taste) && isValidParameters(tasting);
}

function createMapSchema(isValidValue) {
  return {
    defaultData: {},
    isValid: (map) => isObject(map) && Object.values(map).every(isValidValue),
  };
}

/** Declares everything that the app keeps in AsyncStorage. docs/stored-data.md lists the shapes. */
export function createDatabase(storage) {
  const { createCollection, createDocument } = createRecordStorage(storage);
  return {
    entries: createCollection('entry', {
      isValid: (entry) => findEntryProblem(entry, isKnownMethodId) === null,
    }),
    latestEntryId: createDocument('latestEntryId', {
      defaultData: null,
      isValid: (id) => id === null || typeof id === 'string',
    }),
    asks: createCollection('ask', { isValid: isValidAsk }),
    quota: createDocument('quota', { defaultData: EMPTY_QUOTA, isValid: isValidQuota }),
    brews: createDocument('brews', createMapSchema(isValidBrew)),
    tastings: createDocument('tastings', createMapSchema(isValidTasting)),
    settings: createDocument('settings', { defaultData: {}, isValid: isObject }),
    isPurchasePending: createDocument('isPurchasePending', {
      defaultData: false,
      isValid: (value) => typeof value === 'boolean',
    }),
  };
}
