import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { useClockStore } from '../hooks/useStores.js';
import { BrewScreen } from '../screens/Brew/BrewScreen.js';
import { CoachScreen } from '../screens/Coach/CoachScreen.js';
import { LogEditorScreen } from '../screens/LogEditor/LogEditorScreen.js';
import { MethodDetailScreen } from '../screens/MethodDetail/MethodDetailScreen.js';
import { PaywallScreen } from '../screens/Pro/PaywallScreen.js';
import { RestoreScreen } from '../screens/Pro/RestoreScreen.js';
import { LegalScreen } from '../screens/Settings/LegalScreen.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

// Not `presentation: 'modal'`: an iOS native modal would cover Paper's dialogs and snackbar.
const OVERLAY_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};

// With inline requires, a screen's module is evaluated by the first call of its `getComponent`.
const SCREENS = [
  { name: 'MethodDetail', getComponent: () => MethodDetailScreen },
  { name: 'Brew', getComponent: () => BrewScreen },
  { name: 'LogEditor', getComponent: () => LogEditorScreen, options: OVERLAY_OPTIONS },
  { name: 'MethodCoach', getComponent: () => CoachScreen },
  { name: 'Paywall', getComponent: () => PaywallScreen, options: OVERLAY_OPTIONS },
  { name: 'Restore', getComponent: () => RestoreScreen },
  { name: 'Legal', getComponent: () => LegalScreen },
];

export function RootNavigator() {
  const theme = useAppTheme();
  const refreshClock = useClockStore((state) => state.refreshClock);

  return (
    <NavigationContainer
      theme={theme.navigation}
      documentTitle={{ enabled: false }}
      onStateChange={refreshClock}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={TabNavigator} />
        {SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
