import { ScrollView } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import {
  GENERAL_STARTER_QUESTIONS,
  STARTER_QUESTIONS_BY_FAMILY,
} from '../../constants/starterQuestions.js';
import { getMethod } from '../../data/methods.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export function StarterQuestions({ methodId, question, onSelect }) {
  const { tw } = useAppTheme();
  const starters =
    methodId === null
      ? GENERAL_STARTER_QUESTIONS
      : STARTER_QUESTIONS_BY_FAMILY[getMethod(methodId).family];

  // Hidden once the user has typed, so that a tap cannot replace their text.
  if (question.trim() !== '' && !starters.includes(question)) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {starters.map((starter) => (
        <Touchable
          key={starter}
          onPress={() => onSelect(starter)}
          style={tw`min-h-11 max-w-68 justify-center rounded-3xl border border-hairline px-3.5 py-1`}
        >
          <AppText variant="secondary">{starter}</AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}
