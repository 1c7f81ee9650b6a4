import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog.js';
import { useCoachStore, useSnackbarStore } from '../../hooks/useStores.js';
import { ActionRow } from './SettingsRows.js';

export function ClearHistoryRow() {
  const clearHistory = useCoachStore((state) => state.clearHistory);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClear() {
    setIsConfirming(false);
    try {
      await clearHistory();
      showMessage('Coach history cleared.');
    } catch ({ code }) {
      showMessage(
        code === 'inFlight'
          ? 'The coach is still answering. Try again in a moment.'
          : 'Coach history could not be cleared. Try again.',
      );
    }
  }

  return (
    <>
      <ActionRow
        icon="trash-can-outline"
        title="Clear coach history"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <AppDialog
          isDestructive
          title="Clear coach history?"
          message="Every question and answer will be removed from this phone. Asks used today stay used."
          confirmLabel="Clear"
          onCancel={() => setIsConfirming(false)}
          onConfirm={confirmClear}
        />
      )}
    </>
  );
}
