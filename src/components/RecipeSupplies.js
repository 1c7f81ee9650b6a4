import { View } from 'react-native';

import { formatGrams } from '../domain/format.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { Section } from './Section.js';

export function RecipeSupplies({ recipe }) {
  const { tw } = useAppTheme();
  return (
    <Section title="You will need">
      {recipe.ingredients.map(({ id, name, weightG }) => (
        <View key={id} accessible style={tw`flex-row gap-3 border-b border-hairline pb-2.5`}>
          <AppText style={tw`flex-1`}>{name}</AppText>
          <AppText variant="rowTitle" isTabular>
            {formatGrams(weightG)}
          </AppText>
        </View>
      ))}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {recipe.equipment.map((name) => (
          <AppText
            key={name}
            variant="secondary"
            style={tw`max-w-full overflow-hidden rounded-lg bg-surface px-2.5 py-1.5`}
          >
            {name}
          </AppText>
        ))}
      </View>
    </Section>
  );
}
