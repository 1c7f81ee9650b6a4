import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { MethodPicker } from '../../components/MethodPicker.js';
import { SearchField } from '../../components/SearchField.js';
import { getMethod, METHODS } from '../../data/methods.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useLogStore } from '../../hooks/useStores.js';

function LoggedMethodPicker(props) {
  const entries = useLogStore((state) => state.entries);
  const loggedMethodIds = new Set(entries.map((entry) => entry.methodId));
  return <MethodPicker methods={METHODS.filter(({ id }) => loggedMethodIds.has(id))} {...props} />;
}

export function LogFilterBar({ filter, onChange }) {
  const { tw, isLargeText } = useAppTheme();
  const [isPicking, setIsPicking] = useState(false);
  const method = getMethod(filter.methodId);
  const buttonProps = method
    ? {
        variant: 'filled',
        icon: 'close',
        'aria-label': `Clear the method filter: ${method.name}`,
        onPress: () => onChange({ methodId: null }),
      }
    : {
        variant: 'tonal',
        icon: 'filter-variant',
        'aria-label': 'Filter by method',
        onPress: () => setIsPicking(true),
      };

  return (
    <View style={tw.style('gap-2 px-4 pb-2.5', !isLargeText && 'flex-row')}>
      <SearchField
        placeholder="Search notes"
        value={filter.query}
        onChangeText={(query) => onChange({ query })}
        style={tw.style('rounded-full bg-surface pl-3', !isLargeText && 'flex-1')}
      />
      <ActionButton label="Method" style={tw`min-h-11 gap-1 px-3`} {...buttonProps} />
      {isPicking && (
        <LoggedMethodPicker
          onSelect={(methodId) => onChange({ methodId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
