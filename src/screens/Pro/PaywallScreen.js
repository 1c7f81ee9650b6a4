import { useState } from 'react';

import { ActionButton } from '../../components/ActionButton.js';
import { AppDialog } from '../../components/AppDialog.js';
import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../components/Screen.js';
import { getBillingFailureMessage } from '../../constants/failureMessages.js';
import { PLAN_LABELS } from '../../constants/plans.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useIsPro } from '../../hooks/useIsPro.js';
import { useManageSubscription } from '../../hooks/useManageSubscription.js';
import { useEntitlementStore } from '../../hooks/useStores.js';
import { PaywallTerms } from './PaywallTerms.js';
import { PlanList } from './PlanList.js';
import { ProBenefits } from './ProBenefits.js';
import { usePlans } from './usePlans.js';
import { usePurchase } from './usePurchase.js';

function PurchaseForm({ reason }) {
  const { tw } = useAppTheme();
  const isPro = useIsPro();
  const ownedPlanId = useEntitlementStore(({ entitlement }) => (isPro ? entitlement.plan : null));
  const isTransacting = useEntitlementStore((state) => state.isTransacting);
  const manageSubscription = useManageSubscription();
  const plansQuery = usePlans();
  const { buyPlan, purchaseError, needsCancellation, closePaywall } = usePurchase();
  const [selectedId, setSelectedId] = useState(ownedPlanId === 'yearly' ? 'lifetime' : 'yearly');
  const selectedPlan = plansQuery.plans.find(({ id }) => id === selectedId && id !== ownedPlanId);

  return (
    <>
      <ScreenBody>
        <ProBenefits reason={reason} />
        <PlanList
          {...plansQuery}
          selectedId={selectedId}
          ownedPlanId={ownedPlanId}
          disabled={isTransacting}
          onSelect={setSelectedId}
        />
        <PaywallTerms isBillingAvailable />
      </ScreenBody>
      <ScreenFooter>
        {purchaseError && <Notice isError message={purchaseError} />}
        <ActionButton
          label="Buy"
          disabled={!selectedPlan}
          isLoading={isTransacting}
          onPress={() => buyPlan(selectedId)}
        />
        {selectedPlan && (
          <AppText
            variant="secondary"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            style={tw`text-center`}
          >
            {isTransacting
              ? 'Waiting for the store…'
              : `${selectedPlan.price} ${PLAN_LABELS[selectedId].period}. ${PLAN_LABELS[selectedId].terms}.`}
          </AppText>
        )}
      </ScreenFooter>
      {needsCancellation && (
        <AppDialog
          title="Pro is yours for life"
          message="Your subscription does not stop by itself. Cancel it now so that you are not charged again."
          cancelLabel="Later"
          confirmLabel="Cancel subscription"
          onCancel={closePaywall}
          onConfirm={() => {
            manageSubscription();
            closePaywall();
          }}
        />
      )}
    </>
  );
}

/** Route param `reason`: 'logFull', 'importTooLarge', 'quotaExceeded' or 'upgrade'. */
export function PaywallScreen({ route }) {
  const isBillingAvailable = useEntitlementStore((state) => state.isBillingAvailable);
  const { reason } = route.params;

  return (
    <Screen>
      <ScreenHeader title="Pourwell Pro" leaveButton="close" />
      {isBillingAvailable ? (
        <PurchaseForm reason={reason} />
      ) : (
        <ScreenBody>
          <ProBenefits reason={reason} />
          <Notice message={getBillingFailureMessage('unavailable')} />
          <PaywallTerms isBillingAvailable={false} />
        </ScreenBody>
      )}
    </Screen>
  );
}
