import { View } from 'react-native';

import appConfig from '../../../app.json';
import Logo from '../../../assets/brand/logo.svg';
import { AppText } from '../../components/AppText.js';
import { ChoiceGroup } from '../../components/ChoiceGroup.js';
import { Screen, ScreenBody, ScreenHeader } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { PRIVACY_SUMMARY } from '../../constants/legalTexts.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useSettingsStore } from '../../hooks/useStores.js';
import { ClearHistoryRow } from './ClearHistoryRow.js';
import { ExportLogRow } from './ExportLogRow.js';
import { ImportLogRow } from './ImportLogRow.js';
import { ProSection } from './ProSection.js';
import { ActionRow, SwitchRow } from './SettingsRows.js';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

function ThemePicker() {
  const selectedPreference = useSettingsStore((state) => state.themePreference);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <ChoiceGroup
      label="Theme"
      optionLabels={THEME_LABELS}
      selectedOption={selectedPreference}
      onSelect={(themePreference) => updateSettings({ themePreference })}
    />
  );
}

export function SettingsScreen({ navigation }) {
  const { tw } = useAppTheme();
  const openDocument = (documentId) => navigation.navigate('Legal', { documentId });

  return (
    <Screen hasTabBar>
      <ScreenHeader title="Settings" />
      <ScreenBody style={tw`gap-6 px-4`}>
        <ProSection />
        <Section title="Brew mode">
          <View>
            <SwitchRow
              settingName="isSoundEnabled"
              icon="volume-high"
              title="Sound"
              description="Cues play over your music, even on silent"
            />
            <SwitchRow
              settingName="isHapticsEnabled"
              icon="vibrate"
              title="Haptics"
              description="Feel the countdown and each change"
            />
            <SwitchRow
              settingName="isAutoAdvanceEnabled"
              icon="skip-next-outline"
              title="Auto-advance"
              description="Timed steps move on by themselves"
            />
          </View>
        </Section>
        <Section title="Theme">
          <ThemePicker />
        </Section>
        <Section title="Your data">
          <AppText tone="muted">{PRIVACY_SUMMARY}</AppText>
          <View>
            <ExportLogRow />
            <ImportLogRow />
            <ClearHistoryRow />
          </View>
        </Section>
        <Section title="About">
          <View>
            <ActionRow
              icon="shield-lock-outline"
              title="Privacy"
              onPress={() => openDocument('privacy')}
            />
            <ActionRow
              icon="text-box-outline"
              title="Terms"
              onPress={() => openDocument('terms')}
            />
            <ActionRow
              icon="format-font"
              title="Font licence"
              description="Inter, SIL Open Font License 1.1"
              onPress={() => openDocument('fontLicence')}
            />
          </View>
        </Section>
        <View style={tw`items-center gap-2`}>
          <View aria-hidden>
            <Logo width={40} height={40} />
          </View>
          <AppText variant="secondary" tone="muted" style={tw`text-center`}>
            Pourwell version {appConfig.expo.version}
          </AppText>
        </View>
      </ScreenBody>
    </Screen>
  );
}
