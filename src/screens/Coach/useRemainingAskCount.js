import { getRemainingAskCount } from '../../domain/quota.js';
import { useIsPro } from '../../hooks/useIsPro.js';
import { useClockStore, useCoachStore } from '../../hooks/useStores.js';

/** Returns today's remaining free asks, or null for Pro and until the quota has loaded. */
export function useRemainingAskCount() {
  const isPro = useIsPro();
  const localDay = useClockStore((state) => state.localDay);
  return useCoachStore(({ status, quota }) =>
    isPro || status !== 'ready' ? null : getRemainingAskCount(quota, localDay),
  );
}
