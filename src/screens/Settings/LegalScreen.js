import { AppText } from '../../components/AppText.js';
import { Screen, ScreenBody, ScreenHeader } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { LEGAL_DOCUMENTS } from '../../constants/legalTexts.js';

export function LegalScreen({ route }) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.documentId];
  return (
    <Screen>
      <ScreenHeader title={title} leaveButton="back" />
      <ScreenBody>
        {sections.map(({ heading, text }) =>
          heading ? (
            <Section key={text} title={heading}>
              <AppText>{text}</AppText>
            </Section>
          ) : (
            <AppText key={text}>{text}</AppText>
          ),
        )}
      </ScreenBody>
    </Screen>
  );
}
