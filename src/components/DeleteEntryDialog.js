import { getLogFailureMessage } from '../constants/failureMessages.js';
import { getMethod } from '../data/methods.js';
import { formatDayAndTime } from '../domain/dates.js';
import { useClockStore, useLogStore, useSnackbarStore } from '../hooks/useStores.js';
import { AppDialog } from './AppDialog.js';

export function DeleteEntryDialog({ entry, onClose, onDeleted }) {
  const localDay = useClockStore((state) => state.localDay);
  const deleteEntry = useLogStore((state) => state.deleteEntry);
  const showMessage = useSnackbarStore((state) => state.showMessage);

  async function confirmDelete() {
    onClose();
    try {
      await deleteEntry(entry.id);
      onDeleted?.();
    } catch (error) {
      showMessage(`The brew was not deleted. ${getLogFailureMessage(error.code)}`);
    }
  }

  return (
    <AppDialog
      isDestructive
      title="Delete this brew?"
      message={`${getMethod(entry.methodId).name}, brewed ${formatDayAndTime(entry.brewedAt, localDay)}. This cannot be undone.`}
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={confirmDelete}
    />
  );
}
