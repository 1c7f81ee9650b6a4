import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { ChoiceChip } from '../../components/ChoiceChip.js';
import { FAMILIES, FAMILY_NAMES } from '../../constants/families.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export const FamilyChips = memo(function FamilyChips({ selectedFamily, onSelect }) {
  const { tw, colors, familyColors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label="Family">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-2 px-4 pb-1`}
      >
        <ChoiceChip
          label="All"
          color={colors.accent}
          isSelected={selectedFamily === null}
          onPress={() => onSelect(null)}
        />
        {FAMILIES.map((family) => (
          <ChoiceChip
            key={family}
            label={FAMILY_NAMES[family]}
            color={familyColors[family].ink}
            isSelected={family === selectedFamily}
            onPress={() => onSelect(family === selectedFamily ? null : family)}
          />
        ))}
      </ScrollView>
    </View>
  );
});
