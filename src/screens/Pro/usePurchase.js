import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getBillingFailureMessage } from '../../constants/failureMessages.js';
import { isSubscription } from '../../domain/entitlement.js';
import { useIsPro } from '../../hooks/useIsPro.js';
import { useEntitlementStore, useSnackbarStore } from '../../hooks/useStores.js';

export function usePurchase() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const isSubscriber = useEntitlementStore(
    ({ entitlement }) => isPro && isSubscription(entitlement),
  );
  const requestPurchase = useEntitlementStore((state) => state.buyPlan);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const [purchaseError, setPurchaseError] = useState(null);
  const [needsCancellation, setNeedsCancellation] = useState(false);

  // The user can close the Paywall before a slow purchase ends; no other screen may close then.
  function closePaywall() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function confirmPurchase(planId) {
    if (planId !== 'lifetime' || !isSubscriber) {
      showMessage('Thank you. Pourwell Pro is now active.');
      closePaywall();
    } else if (navigation.isFocused()) {
      setNeedsCancellation(true);
    } else {
      showMessage('Pro is yours for life. Cancel your subscription from Settings.');
    }
  }

  async function buyPlan(planId) {
    setPurchaseError(null);
    try {
      await requestPurchase(planId);
      confirmPurchase(planId);
    } catch ({ code }) {
      if (code === 'inFlight') return;
      const showError = navigation.isFocused() ? setPurchaseError : showMessage;
      showError(getBillingFailureMessage(code));
    }
  }

  return { buyPlan, purchaseError, needsCancellation, closePaywall };
}
