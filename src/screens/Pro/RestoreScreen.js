import { useState } from 'react';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { TextField } from '../../components/Field.js';
import { Notice } from '../../components/Notice.js';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../components/Screen.js';
import { getBillingFailureMessage } from '../../constants/failureMessages.js';
import { useEntitlementStore, useSnackbarStore } from '../../hooks/useStores.js';

/** With the route param `isOverPaywall`, success closes the Paywall too. */
export function RestoreScreen({ navigation, route }) {
  const isBillingAvailable = useEntitlementStore((state) => state.isBillingAvailable);
  const isTransacting = useEntitlementStore((state) => state.isTransacting);
  const restorePurchase = useEntitlementStore((state) => state.restorePurchase);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const [reference, setReference] = useState('');
  const [error, setError] = useState(null);
  const canRestore = isBillingAvailable && reference.trim() !== '';

  async function submitReference() {
    if (!canRestore) return;
    try {
      await restorePurchase(reference);
      showMessage('Purchase restored. Pourwell Pro is now active.');
      if (navigation.isFocused()) navigation.pop(route.params?.isOverPaywall ? 2 : 1);
    } catch ({ code }) {
      if (code !== 'inFlight') setError(getBillingFailureMessage(code));
    }
  }

  function changeReference(text) {
    setReference(text);
    setError(null);
  }

  return (
    <Screen>
      <ScreenHeader title="Restore purchase" leaveButton="back" />
      <ScreenBody>
        {!isBillingAvailable && <Notice message={getBillingFailureMessage('unavailable')} />}
        <AppText tone="muted">
          Your purchase reference is in Settings on the phone where you bought Pro.
        </AppText>
        <TextField
          label="Purchase reference"
          value={reference}
          error={error}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={changeReference}
          onSubmitEditing={submitReference}
        />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton
          label="Restore"
          disabled={!canRestore}
          isLoading={isTransacting}
          onPress={submitReference}
        />
      </ScreenFooter>
    </Screen>
  );
}
