import { View } from 'react-native';

import { formatGrams } from '../domain/format.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { AppText } from './AppText.js';
import { ListItem } from './ListItem.js';
import { Section } from './Section.js';

/** What to gather and prepare before the first step. */
export function RecipeChecklist({ recipe }) {
  const { tw } = useAppTheme();
  return (
    <>
      <Section title="Before you start">
        {recipe.preparation.map((text, index) => (
          <ListItem key={index}>{text}</ListItem>
        ))}
      </Section>
      <Section title="You will need">
        {recipe.ingredients.map(({ id, name, weightG }) => (
          <View key={id} accessible style={tw`flex-row gap-3 border-b border-hairline pb-2.5`}>
            <AppText style={tw`flex-1`}>{name}</AppText>
            <AppText variant="rowTitle" isTabular>
              {formatGrams(weightG)}
            </AppText>
          </View>
        ))}
        <AppText tone="muted">{recipe.equipment.join(' · ')}</AppText>
      </Section>
    </>
  );
}
