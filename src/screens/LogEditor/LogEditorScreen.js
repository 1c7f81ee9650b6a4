import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppDialog } from '../../components/AppDialog.js';
import { DeleteEntryDialog } from '../../components/DeleteEntryDialog.js';
import { IconButton } from '../../components/IconButton.js';
import { Notice } from '../../components/Notice.js';
import { Screen, ScreenBody, ScreenFooter, ScreenHeader } from '../../components/Screen.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation.js';
import { useOpenBrew } from '../../hooks/useOpenBrew.js';
import { EntryFields } from './EntryFields.js';
import { createFormValues, ENTRY_FORM_SCHEMA } from './entryForm.js';
import { useSaveEntry } from './useSaveEntry.js';

/** Route params: `entry` to edit a BrewEntry, or `draft` with the initial fields of a new one. */
export function LogEditorScreen({ navigation, route }) {
  const { tw } = useAppTheme();
  const { entry, draft } = route.params;
  const openBrew = useOpenBrew({ replacesScreen: true });
  const [isDeleting, setIsDeleting] = useState(false);
  const [defaultValues] = useState(() => createFormValues(entry ?? draft));
  const form = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: yupResolver(ENTRY_FORM_SCHEMA),
  });
  const { isDirty, isSubmitting, isValid } = form.formState;
  const { isConfirming, cancelLeave, confirmLeave, skipConfirmation } =
    useLeaveConfirmation(isDirty);

  function returnToLog(params) {
    skipConfirmation();
    if (entry) navigation.goBack();
    else navigation.popTo('Home', { screen: 'Log', params });
  }

  const { saveValues, saveError } = useSaveEntry(entry, ({ id }) =>
    returnToLog({ addedEntryId: id }),
  );

  return (
    <Screen>
      <ScreenHeader title={entry ? 'Edit brew' : 'New brew'} leaveButton="close">
        {entry && (
          <IconButton icon="trash-can-outline" label="Delete" onPress={() => setIsDeleting(true)} />
        )}
      </ScreenHeader>
      <ScreenBody style={tw`gap-4`}>
        {entry && (
          <ActionButton
            variant="tonal"
            icon="play"
            label="Brew again"
            onPress={() => openBrew(entry.methodId, entry)}
          />
        )}
        <EntryFields form={form} isNewEntry={!entry} />
      </ScreenBody>
      <ScreenFooter>
        {saveError && <Notice isError message={saveError} />}
        <View style={tw`flex-row flex-wrap gap-2.5`}>
          <ActionButton
            variant="outlined"
            label="Cancel"
            onPress={() => navigation.goBack()}
            style={tw`grow`}
          />
          <ActionButton
            label="Save"
            disabled={!isValid}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(saveValues)}
            style={tw`grow-3`}
          />
        </View>
      </ScreenFooter>
      {isDeleting && (
        <DeleteEntryDialog
          entry={entry}
          onClose={() => setIsDeleting(false)}
          onDeleted={returnToLog}
        />
      )}
      {isConfirming && (
        <AppDialog
          isDestructive
          title="Discard your changes?"
          message="What you changed here has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onCancel={cancelLeave}
          onConfirm={confirmLeave}
        />
      )}
    </Screen>
  );
}
