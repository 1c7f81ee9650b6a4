import { useNavigation } from '@react-navigation/native';

import { AppDialog } from '../../components/AppDialog.js';
import { AppText } from '../../components/AppText.js';
import { ListItem } from '../../components/ListItem.js';
import { formatCount } from '../../domain/format.js';
import { FREE_ENTRY_LIMIT } from '../../domain/limits.js';
import { canAddEntries } from '../../domain/logCap.js';
import { useIsPro } from '../../hooks/useIsPro.js';
import { useLogStore } from '../../hooks/useStores.js';

const MAX_LISTED_PROBLEM_COUNT = 20;

function ProblemList({ problems }) {
  const unlistedCount = problems.length - MAX_LISTED_PROBLEM_COUNT;
  return (
    <>
      <AppText variant="label" tone="error">
        {formatCount(problems.length, 'entry', 'entries')} cannot be imported
      </AppText>
      {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map((problem) => (
        <AppText key={problem} variant="secondary" selectable>
          {problem}
        </AppText>
      ))}
      {unlistedCount > 0 && <AppText variant="secondary">And {unlistedCount} more.</AppText>}
    </>
  );
}

export function ImportPreviewDialog({ file, onCancel, onImport }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const entryCount = useLogStore((state) => state.entries.length);
  const planImport = useLogStore((state) => state.planImport);
  const { added, updated, unchangedCount } = planImport(file.entries);

  function getDialogProps() {
    if (added.length + updated.length === 0) {
      return {
        title: 'Nothing to import',
        message: `${file.name} has no new brews to add.`,
        cancelLabel: 'OK',
      };
    }
    if (!canAddEntries({ entryCount, addedCount: added.length, isPro })) {
      return {
        title: 'This import needs Pro',
        message: `It would take your log to ${entryCount + added.length} entries, and the free log holds ${FREE_ENTRY_LIMIT}. Nothing has been changed.`,
        confirmLabel: 'Go Pro',
        onConfirm: () => navigation.navigate('Paywall', { reason: 'importTooLarge' }),
      };
    }
    return {
      title: 'Import this log?',
      message: `From ${file.name}. Nothing in your log will be removed.`,
      confirmLabel: 'Import',
      onConfirm: onImport,
    };
  }

  return (
    <AppDialog {...getDialogProps()} onCancel={onCancel}>
      {added.length > 0 && <ListItem>{formatCount(added.length, 'brew')} to add</ListItem>}
      {updated.length > 0 && (
        <ListItem>{formatCount(updated.length, 'brew')} to update with later edits</ListItem>
      )}
      {unchangedCount > 0 && (
        <ListItem>{formatCount(unchangedCount, 'brew')} already in your log</ListItem>
      )}
      {file.problems.length > 0 && <ProblemList problems={file.problems} />}
    </AppDialog>
  );
}
