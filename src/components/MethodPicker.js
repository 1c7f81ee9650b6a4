import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { FAMILY_NAMES } from '../constants/families.js';
import { searchMethods } from '../domain/methodSearch.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { EmptyState } from './EmptyState.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { useOpenModal } from './ModalBackground.js';
import { PictureRow } from './PictureRow.js';
import { Screen, ScreenHeader } from './Screen.js';
import { SearchField } from './SearchField.js';

const TITLE = 'Choose a method';

// The query state lives below the Portal, which passes props on one render late.
function MethodOptions({ methods, selectedId, onSelect }) {
  const { tw, colors } = useAppTheme();
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField
        placeholder="Search methods"
        value={query}
        onChangeText={setQuery}
        style={tw`mx-4 mb-2 rounded-full bg-surface pl-3`}
      />
      <FlatList
        data={searchMethods(methods, query)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No method found"
            message="Check the spelling or try another name."
          />
        }
        renderItem={({ item: method }) => (
          <PictureRow
            method={method}
            title={method.name}
            subtitle={FAMILY_NAMES[method.family]}
            aria-label={method.id === selectedId ? `${method.name}, selected` : method.name}
            onPress={() => onSelect(method.id)}
          >
            {method.id === selectedId && <Icon name="check" color={colors.accent} />}
          </PictureRow>
        )}
      />
    </>
  );
}

/** A full-screen list of `methods` that is visible while mounted. */
export function MethodPicker({ methods, selectedId, onSelect, onClose }) {
  const { tw } = useAppTheme();
  useOpenModal();

  function selectMethod(methodId) {
    onSelect(methodId);
    onClose();
  }

  return (
    <Portal>
      {/* Not flex-1: on iOS, Paper stretches its inner view only if a height is set. */}
      <Modal visible onDismiss={onClose} style={tw`mb-0 mt-0`} contentContainerStyle={tw`h-full`}>
        <View role="dialog" aria-modal aria-label={TITLE} style={tw`flex-1`}>
          <Screen>
            <ScreenHeader title={TITLE}>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </ScreenHeader>
            <MethodOptions methods={methods} selectedId={selectedId} onSelect={selectMethod} />
          </Screen>
        </View>
      </Modal>
    </Portal>
  );
}
