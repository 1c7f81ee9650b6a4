import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Meter } from '../../components/Meter.js';
import { Notice } from '../../components/Notice.js';
import { formatCount } from '../../domain/format.js';
import { FREE_ENTRY_LIMIT } from '../../domain/limits.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useIsPro } from '../../hooks/useIsPro.js';
import { useLogStore, useSettingsStore } from '../../hooks/useStores.js';

function UnreadableRecordsNotice() {
  const damagedCount = useLogStore((state) => state.damagedIds.length);
  const newerCount = useLogStore((state) => state.newerIds.length);
  const acknowledgedCount = useSettingsStore((state) => state.acknowledgedUnreadableCount);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const unreadableCount = damagedCount + newerCount;
  if (unreadableCount === 0 || unreadableCount === acknowledgedCount) return null;

  const sentences = [
    damagedCount > 0 &&
      `${formatCount(damagedCount, 'damaged entry is', 'damaged entries are')} kept aside. Importing an earlier export restores any that it holds.`,
    newerCount > 0 &&
      `${formatCount(newerCount, 'entry needs', 'entries need')} a newer Pourwell to open.`,
  ];
  return (
    <Notice isError message={sentences.filter(Boolean).join(' ')}>
      <ActionButton
        variant="text"
        label="Dismiss"
        onPress={() => updateSettings({ acknowledgedUnreadableCount: unreadableCount })}
      />
    </Notice>
  );
}

function FreeLimitCard() {
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const entryCount = useLogStore((state) => state.entries.length);
  const reason = entryCount >= FREE_ENTRY_LIMIT ? 'logFull' : 'upgrade';

  return (
    <Card style={tw`gap-0 pb-3.5 pt-0.5`}>
      <View style={tw`flex-row flex-wrap items-center justify-between`}>
        <AppText variant="rowTitle">
          {entryCount} of {FREE_ENTRY_LIMIT} entries
        </AppText>
        <ActionButton
          variant="text"
          label="Go Pro"
          onPress={() => navigation.navigate('Paywall', { reason })}
          style={tw`-mx-3`}
        />
      </View>
      <Meter label="Free entries used" fraction={entryCount / FREE_ENTRY_LIMIT} />
    </Card>
  );
}

/** What concerns the log as a whole: unreadable records and the free limit. */
export function LogStatus() {
  const { tw } = useAppTheme();
  const isPro = useIsPro();
  return (
    <View style={tw`gap-2 px-4`}>
      <UnreadableRecordsNotice />
      {!isPro && <FreeLimitCard />}
    </View>
  );
}
