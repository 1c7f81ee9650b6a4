import { useMemo, useRef, useState } from 'react';

import { ActionButton } from '../../components/ActionButton.js';
import { AppList } from '../../components/AppList.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { FAMILIES, FAMILY_NAMES } from '../../constants/families.js';
import { METHODS } from '../../data/methods.js';
import { searchMethods } from '../../domain/methodSearch.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useScrollReset } from '../../hooks/useScrollReset.js';
import { BrewCards } from './BrewCards.js';
import { FamilyChips } from './FamilyChips.js';
import { FamilyHeading, MethodRow } from './MethodListItems.js';

function groupByFamily(methods) {
  return FAMILIES.flatMap((family) => {
    const members = methods.filter((method) => method.family === family);
    if (members.length === 0) return [];
    return [
      { type: 'heading', key: `heading:${family}`, family, methodCount: members.length },
      ...members.map((method) => ({ type: 'method', key: method.id, method })),
    ];
  });
}

function renderItem({ item }) {
  if (item.type === 'method') return <MethodRow method={item.method} />;
  return <FamilyHeading family={item.family} methodCount={item.methodCount} />;
}

function NoResults({ query, family, onClearFamily, onClearAll }) {
  if (searchMethods(METHODS, query).length > 0) {
    return (
      <EmptyState
        icon="magnify"
        title={`Not in ${FAMILY_NAMES[family]}`}
        message="That name matches a method in another family."
      >
        <ActionButton variant="tonal" label="Search all families" onPress={onClearFamily} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title="No method found"
      message="Check the spelling, or try another name for your brewer, such as “cafetière” or “cezve”."
    >
      <ActionButton variant="tonal" label="Show all methods" onPress={onClearAll} />
    </EmptyState>
  );
}

export function MethodsScreen() {
  const { tw } = useAppTheme();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [family, setFamily] = useState(null);
  const methods = useMemo(() => searchMethods(METHODS, query, family), [query, family]);
  const items = useMemo(() => groupByFamily(methods), [methods]);

  useScrollReset(listRef, methods);

  function clearFilters() {
    setQuery('');
    setFamily(null);
  }

  return (
    <Screen hasTabBar>
      <SearchField
        placeholder={`Search ${METHODS.length} methods`}
        value={query}
        onChangeText={setQuery}
        style={tw`min-h-14 pl-4 pr-2`}
      />
      <FamilyChips selectedFamily={family} onSelect={setFamily} />
      <AppList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={tw`pb-4`}
        ListHeaderComponent={<BrewCards listedMethods={methods} />}
        ListEmptyComponent={
          <NoResults
            query={query}
            family={family}
            onClearFamily={() => setFamily(null)}
            onClearAll={clearFilters}
          />
        }
      />
    </Screen>
  );
}
