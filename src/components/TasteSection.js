import { useNavigation } from '@react-navigation/native';

import { getMethod } from '../data/methods.js';
import { getTasteAdvice } from '../domain/tasteAdvice.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { useTastingStore } from '../hooks/useStores.js';
import { ActionButton } from './ActionButton.js';
import { AdviceCard } from './AdviceCard.js';
import { Section } from './Section.js';
import { TastePicker } from './TastePicker.js';

/** Asks how `brew` (BrewParameters and `brewTimeSec`) tasted, and gives one change for next time. */
export function TasteSection({ methodId, brew, note }) {
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const tasting = useTastingStore((state) => state.tastingsByMethodId[methodId]);
  const recordTaste = useTastingStore((state) => state.recordTaste);

  return (
    <Section title="How did it taste?" note={note}>
      <TastePicker
        value={tasting?.taste}
        onChange={(taste) => recordTaste(methodId, brew, taste)}
      />
      {tasting && (
        <AdviceCard
          title="For your next cup"
          text={getTasteAdvice(getMethod(methodId), tasting, tasting.taste).text}
        >
          <ActionButton
            variant="text"
            label="Ask coach for more"
            onPress={() => navigation.navigate('MethodCoach', { methodId })}
            style={tw`-mb-2 -ml-3 self-start`}
          />
        </AdviceCard>
      )}
    </Section>
  );
}
