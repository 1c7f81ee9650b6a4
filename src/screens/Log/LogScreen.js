import { useEffect } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';

import { ActionButton } from '../../components/ActionButton.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Meter } from '../../components/Meter.js';
import { MethodPicture } from '../../components/MethodPicture.js';
import { Screen, ScreenBody, ScreenHeader } from '../../components/Screen.js';
import { getMethod } from '../../data/methods.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useLogStore } from '../../hooks/useStores.js';
import { EntryBrowser } from './EntryBrowser.js';
import { LogStatus } from './LogStatus.js';

function LoadingLog() {
  const loadProgress = useLogStore((state) => state.loadProgress);
  return (
    <EmptyState
      icon="notebook-outline"
      title="Opening your log"
      message="This takes a moment for a long log."
    >
      <Meter label="Opening your log" fraction={loadProgress} />
    </EmptyState>
  );
}

function UnreadableLog({ onRetry }) {
  return (
    <ScreenBody>
      <EmptyState
        icon="alert-circle-outline"
        title="Your log could not be read"
        message="Nothing has been changed or removed. Try again, or restart your phone."
      >
        <ActionButton label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScreenBody>
  );
}

function EmptyLog({ onOpenMethods }) {
  const { tw } = useAppTheme();
  const picture = (
    <View style={tw`flex-row items-end gap-2`}>
      <MethodPicture method={getMethod('french-press')} size={60} />
      <MethodPicture method={getMethod('v60')} size={88} />
      <MethodPicture method={getMethod('moka-pot')} size={60} />
    </View>
  );
  return (
    <ScreenBody style={tw`gap-0 px-0 pb-20 pt-0`}>
      <LogStatus />
      <EmptyState
        picture={picture}
        title="No brews yet"
        message="Log a brew to remember what worked, and repeat it in two taps."
      >
        <ActionButton label="Open Methods" onPress={onOpenMethods} />
      </EmptyState>
    </ScreenBody>
  );
}

export function LogScreen({ navigation, route }) {
  const { tw, colors } = useAppTheme();
  const status = useLogStore((state) => state.status);
  const isEmpty = useLogStore((state) => state.entries.length === 0);
  const loadEntries = useLogStore((state) => state.loadEntries);

  useEffect(() => {
    loadEntries();
  }, [loadEntries]);

  return (
    <Screen hasTabBar>
      <ScreenHeader title="Log" />
      {status === 'loading' && <LoadingLog />}
      {status === 'error' && <UnreadableLog onRetry={loadEntries} />}
      {status === 'ready' && (
        <>
          {isEmpty ? (
            <EmptyLog onOpenMethods={() => navigation.navigate('Methods')} />
          ) : (
            <EntryBrowser addedEntryId={route.params?.addedEntryId} />
          )}
          <FAB
            icon="plus"
            accessibilityLabel="Add a brew"
            color={colors.onAccent}
            onPress={() => navigation.navigate('LogEditor', { draft: {} })}
            style={tw`absolute bottom-4 right-4 bg-accent`}
          />
        </>
      )}
    </Screen>
  );
}
