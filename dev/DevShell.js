import { useState } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { DevPanel } from './DevPanel.js';
import { DEV_BAR_HEIGHT } from './layout.js';

const PHONE_WIDTH = 430;

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: '#0C0A09' },
  frame: { flex: 1, width: '100%', maxWidth: Platform.OS === 'web' ? PHONE_WIDTH : undefined },
  app: { flex: 1 },
  bar: {
    height: DEV_BAR_HEIGHT,
    marginBottom: initialWindowMetrics?.insets.bottom ?? 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  barText: { color: '#B3A89E', fontSize: 11 },
});

/** Wraps the app with a bar below it that opens the stand-ins' control panel. */
export function DevShell({ standInStore, services, children }) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);

  function relaunchApp() {
    setLaunchCount(launchCount + 1);
    setIsPanelOpen(false);
  }

  return (
    <View style={styles.window}>
      <View style={styles.frame}>
        <View style={styles.app}>
          <View key={launchCount} aria-hidden={isPanelOpen} style={styles.app}>
            {children}
          </View>
          {isPanelOpen && (
            <DevPanel standInStore={standInStore} services={services} onRelaunch={relaunchApp} />
          )}
        </View>
        <Pressable
          role="button"
          aria-expanded={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.bar}
        >
          <Text allowFontScaling={false} style={styles.barText}>
            {isPanelOpen ? 'Close dev panel' : 'Dev panel'}
          </Text>
        </Pressable>
      </View>
    </View>
  );
}
