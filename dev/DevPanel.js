import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ActionButton } from '../src/components/ActionButton.js';
import { AppText } from '../src/components/AppText.js';
import { ChoiceGroup } from '../src/components/ChoiceGroup.js';
import { DECIMAL_INPUT_PROPS, Field, TextField } from '../src/components/Field.js';
import { Screen, ScreenBody, ScreenHeader } from '../src/components/Screen.js';
import { Section } from '../src/components/Section.js';
import { createDatabase } from '../src/data/database.js';
import { createEntitlementCache } from '../src/data/entitlementCache.js';
import { getMethod } from '../src/data/methods.js';
import { ThemeContext } from '../src/hooks/useAppTheme.js';
import { createTheme } from '../src/theme.js';
import { createPurchase, TEST_REFERENCES } from './billingStandIn.js';
import { createSampleEntries } from './sampleEntries.js';

const theme = createTheme('dark');
const { tw } = theme;

const BILLING_MODES = {
  succeed: 'Succeed',
  slow: 'Slow',
  refuse: 'Refuse',
  cancel: 'Cancel',
  offline: 'Offline',
};
const COACH_MODES = { answer: 'Answer', fail: 'Fail', timeout: 'Time out', offline: 'Offline' };
const SAMPLE_METHOD_IDS = ['v60', 'espresso', 'v60', 'french-press', 'moka-pot'];

function CoachControls({ standInStore }) {
  const { config, updateConfig, coachServerUrl, lastCoachRequestBody } = useStore(standInStore);
  return (
    <Section title="Coach stand-in">
      <ChoiceGroup
        label="Coach mode"
        optionLabels={COACH_MODES}
        selectedOption={config.coachMode}
        onSelect={(coachMode) => updateConfig({ coachMode })}
      />
      <TextField
        label="Real server address"
        note="Overrides the mode"
        placeholder="http://localhost:8787"
        inputMode="url"
        autoCapitalize="none"
        value={coachServerUrl}
        onChangeText={(text) => standInStore.setState({ coachServerUrl: text.trim() })}
      />
      <Field label="Last request body">
        <AppText testID="last-coach-request" tone="muted" selectable>
          {lastCoachRequestBody ?? 'None yet'}
        </AppText>
      </Field>
    </Section>
  );
}

function BillingControls({ standInStore, services, onRelaunch }) {
  const { config, updateConfig } = useStore(standInStore);
  const [daysText, setDaysText] = useState('4');
  const isValidDayCount = /^\d{1,4}([.,]\d+)?$/.test(daysText.trim());

  /** Also marks the app's cache as unchecked, so that the relaunch asks the stand-in at once. */
  async function replacePurchases(purchases) {
    await updateConfig({ purchases });
    await createEntitlementCache(services.secureStore).update((cached) => ({
      ...cached,
      ...purchases[0],
      checkedAt: null,
    }));
    onRelaunch();
  }

  return (
    <Section title="Billing stand-in">
      <ChoiceGroup
        label="Billing mode"
        optionLabels={BILLING_MODES}
        selectedOption={config.billingMode}
        onSelect={(billingMode) => updateConfig({ billingMode })}
      />
      <AppText tone="muted" selectable>
        References to restore: {Object.values(TEST_REFERENCES).join(', ')}
      </AppText>
      <TextField
        {...DECIMAL_INPUT_PROPS}
        label="Days since expiry"
        value={daysText}
        error={isValidDayCount ? null : 'Enter a number of days'}
        onChangeText={setDaysText}
      />
      <ActionButton
        variant="tonal"
        label="Expire Pro and relaunch"
        disabled={!isValidDayCount}
        onPress={() =>
          replacePurchases([createPurchase('yearly', -Number(daysText.replace(',', '.')))])
        }
      />
      <ActionButton
        variant="tonal"
        label="Forget purchases and relaunch"
        onPress={() => replacePurchases([])}
      />
    </Section>
  );
}

export function DevPanel({ standInStore, services, onRelaunch }) {
  async function addSampleEntries(count) {
    const methods = SAMPLE_METHOD_IDS.map(getMethod);
    const entries = createSampleEntries({
      methods,
      count,
      newestMs: services.readClock().wallMs,
      createId: services.createId,
    });
    await createDatabase(services.storage).entries.write(entries);
    onRelaunch();
  }

  return (
    <SafeAreaProvider style={tw`absolute inset-0`}>
      <ThemeContext value={theme}>
        <Screen>
          <ScreenHeader title="Dev panel" />
          <ScreenBody style={tw`px-4`}>
            <CoachControls standInStore={standInStore} />
            <BillingControls
              standInStore={standInStore}
              services={services}
              onRelaunch={onRelaunch}
            />
            <Section title="App">
              {[5, 20].map((count) => (
                <ActionButton
                  key={count}
                  variant="tonal"
                  label={`Add ${count} sample brews`}
                  onPress={() => addSampleEntries(count)}
                />
              ))}
              <ActionButton variant="tonal" label="Relaunch" onPress={onRelaunch} />
            </Section>
          </ScreenBody>
        </Screen>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
