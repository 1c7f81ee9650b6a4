import { useCallback, useEffect, useState } from 'react';

import { useEntitlementStore } from '../../hooks/useStores.js';

const LOADING_STATE = { status: 'loading', plans: [] };

/** Loads the store's plans. `status` is 'loading', 'ready' or 'error'. */
export function usePlans() {
  const getPlans = useEntitlementStore((state) => state.getPlans);
  const [query, setQuery] = useState(LOADING_STATE);

  const fetchPlans = useCallback(() => {
    getPlans().then(
      (plans) => setQuery({ status: plans.length > 0 ? 'ready' : 'error', plans }),
      () => setQuery({ status: 'error', plans: [] }),
    );
  }, [getPlans]);

  useEffect(fetchPlans, [fetchPlans]);

  function reloadPlans() {
    setQuery(LOADING_STATE);
    fetchPlans();
  }

  return { ...query, reloadPlans };
}
