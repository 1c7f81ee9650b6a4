import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { joinUnits } from '../../components/joinUnits.js';
import { ListItem } from '../../components/ListItem.js';
import { CollapsibleSection } from './CollapsibleSection.js';

/** The first sentence of `text` names the mistake. */
function Mistake({ text }) {
  const leadLength = text.indexOf('. ') + 1;
  return (
    <ListItem>
      <AppText variant="bodyBold">{text.slice(0, leadLength)}</AppText>
      {joinUnits(text.slice(leadLength))}
    </ListItem>
  );
}

export const MethodEssays = memo(function MethodEssays({ method }) {
  return (
    <View>
      <CollapsibleSection title="Why it works" icon="lightbulb-outline">
        <AppText>{joinUnits(method.theory)}</AppText>
      </CollapsibleSection>
      <CollapsibleSection title="Food pairing" icon="food-croissant">
        <AppText>{method.pairing}</AppText>
      </CollapsibleSection>
      <CollapsibleSection title="History" icon="book-open-outline">
        <AppText>{method.history}</AppText>
      </CollapsibleSection>
      <CollapsibleSection title="Common mistakes" icon="alert-outline">
        {method.mistakes.map((mistake) => (
          <Mistake key={mistake} text={mistake} />
        ))}
      </CollapsibleSection>
    </View>
  );
});
