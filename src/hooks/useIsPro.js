import { isProAt } from '../domain/entitlement.js';
import { useClockStore, useEntitlementStore } from './useStores.js';

export function useIsPro() {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return useClockStore(({ wallMs }) => isProAt(entitlement, wallMs));
}
