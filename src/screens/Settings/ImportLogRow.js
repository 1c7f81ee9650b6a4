import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { AppDialog } from '../../components/AppDialog.js';
import { Meter } from '../../components/Meter.js';
import { getLogFailureMessage, getLogFileFailureMessage } from '../../constants/failureMessages.js';
import { formatCount } from '../../domain/format.js';
import { useLogStore, useSnackbarStore } from '../../hooks/useStores.js';
import { ImportPreviewDialog } from './ImportPreviewDialog.js';
import { ActionRow } from './SettingsRows.js';

const IDLE_STAGE = { name: 'idle' };

export function ImportLogRow() {
  const isFocused = useIsFocused();
  const pickLogFile = useLogStore((state) => state.pickLogFile);
  const importEntries = useLogStore((state) => state.importEntries);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const [stage, setStage] = useState(IDLE_STAGE);
  const closeDialog = () => setStage(IDLE_STAGE);
  const createProgressHandler = (title) => (fraction) =>
    setStage({ name: 'progress', title, fraction });

  async function chooseFile() {
    setStage({ name: 'picking' });
    try {
      const file = await pickLogFile(createProgressHandler('Reading the file'));
      setStage(file ? { name: 'preview', file } : IDLE_STAGE);
    } catch ({ code }) {
      setStage({ name: 'error', message: getLogFileFailureMessage(code) });
    }
  }

  async function importFile(file) {
    const showProgress = createProgressHandler('Importing your brews');
    showProgress(0);
    try {
      const { added, updated } = await importEntries(file.entries, showProgress);
      closeDialog();
      showMessage(`Imported ${formatCount(added.length + updated.length, 'brew')}.`);
    } catch ({ code }) {
      setStage(
        code === 'logFull'
          ? { name: 'preview', file }
          : { name: 'error', message: getLogFailureMessage(code) },
      );
    }
  }

  return (
    <>
      <ActionRow
        icon="tray-arrow-down"
        title="Import log"
        description="Add the brews from an exported file"
        disabled={stage.name === 'picking'}
        onPress={chooseFile}
      />
      {stage.name === 'progress' && (
        <AppDialog title={stage.title}>
          <Meter label={stage.title} fraction={stage.fraction} />
        </AppDialog>
      )}
      {stage.name === 'error' && (
        <AppDialog
          title="The import failed"
          message={stage.message}
          cancelLabel="OK"
          onCancel={closeDialog}
        />
      )}
      {/* The preview hides while the Paywall is open and returns afterwards. */}
      {stage.name === 'preview' && isFocused && (
        <ImportPreviewDialog
          file={stage.file}
          onCancel={closeDialog}
          onImport={() => importFile(stage.file)}
        />
      )}
    </>
  );
}
