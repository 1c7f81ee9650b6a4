import { useState } from 'react';

import { getLogFailureMessage } from '../../constants/failureMessages.js';
import { useLogStore, useSnackbarStore } from '../../hooks/useStores.js';
import { ActionRow } from './SettingsRows.js';

export function ExportLogRow() {
  const exportLog = useLogStore((state) => state.exportLog);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const [isExporting, setIsExporting] = useState(false);

  async function startExport() {
    setIsExporting(true);
    try {
      await exportLog();
    } catch ({ code }) {
      showMessage(`The log was not exported. ${getLogFailureMessage(code)}`);
    }
    setIsExporting(false);
  }

  return (
    <ActionRow
      icon="tray-arrow-up"
      title="Export log"
      description={isExporting ? 'Preparing the file…' : 'Save or send a JSON file of every brew'}
      disabled={isExporting}
      onPress={startExport}
    />
  );
}
