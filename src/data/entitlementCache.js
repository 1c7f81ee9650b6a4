import { NO_ENTITLEMENT } from '../domain/entitlement.js';
import { createRecordStorage } from './recordStorage.js';

// Secure store keys may contain only letters, digits, ".", "-" and "_".
function toSecureKey(key) {
  return key.replace(/:/g, '.');
}

/** The entitlement, token included, as one versioned document in `secureStore`. */
export function createEntitlementCache(secureStore) {
  const { createDocument } = createRecordStorage({
    getItem: (key) => secureStore.getItemAsync(toSecureKey(key)),
    multiSet: (pairs) =>
      Promise.all(pairs.map(([key, text]) => secureStore.setItemAsync(toSecureKey(key), text))),
  });
  return createDocument('entitlement', {
    defaultData: NO_ENTITLEMENT,
    isValid: (entitlement) => Object.keys(NO_ENTITLEMENT).every((field) => field in entitlement),
  });
}
