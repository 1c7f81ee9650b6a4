import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { ListItem } from '../../components/ListItem.js';
import { CollapsibleSection } from './CollapsibleSection.js';

export const MethodEssays = memo(function MethodEssays({ method }) {
  return (
    <View>
      <CollapsibleSection title="Why it works" icon="lightbulb-outline">
        <AppText>{method.theory}</AppText>
      </CollapsibleSection>
      <CollapsibleSection title="Food pairing" icon="food-croissant">
        <AppText>{method.pairing}</AppText>
      </CollapsibleSection>
      <CollapsibleSection title="History" icon="book-open-outline">
        <AppText>{method.history}</AppText>
      </CollapsibleSection>
      <CollapsibleSection title="Common mistakes" icon="alert-outline">
        {method.mistakes.map((mistake) => (
          <ListItem key={mistake}>{mistake}</ListItem>
        ))}
      </CollapsibleSection>
    </View>
  );
});
