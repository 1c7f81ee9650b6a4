import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { getLogFailureMessage } from '../../constants/failureMessages.js';
import { findLastEntry } from '../../domain/logQueries.js';
import { useStores } from '../../hooks/useStores.js';
import { parseFormValues } from './entryForm.js';

/** Saves form values over `existingEntry`, or as a new entry if it is undefined. */
export function useSaveEntry(existingEntry, onSaved) {
  const navigation = useNavigation();
  const { log, tastings } = useStores();
  const [entryId] = useState(() => existingEntry?.id ?? log.getState().createEntryId());
  const [saveError, setSaveError] = useState(null);
  const isSavingRef = useRef(false);

  /** The taste of a method's newest entry is the basis of the advice for its next cup. */
  function updateTasting(entry) {
    const isNewest = findLastEntry(log.getState().entries, entry.methodId) === entry;
    if (isNewest && (entry.taste || existingEntry?.taste)) {
      tastings.getState().recordTaste(entry.methodId, entry, entry.taste ?? null);
    }
  }

  async function saveValues(values) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    Keyboard.dismiss();
    setSaveError(null);
    try {
      const entry = await log.getState().saveEntry(entryId, parseFormValues(values));
      updateTasting(entry);
      onSaved(entry);
    } catch (error) {
      isSavingRef.current = false;
      if (error.code === 'logFull') navigation.navigate('Paywall', { reason: 'logFull' });
      else setSaveError(`Not saved. ${getLogFailureMessage(error.code)}`);
    }
  }

  return { saveValues, saveError };
}
