import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { CoachScreen } from '../screens/Coach/CoachScreen.js';
import { LogScreen } from '../screens/Log/LogScreen.js';
import { MethodsScreen } from '../screens/Methods/MethodsScreen.js';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.js';
import { TYPOGRAPHY } from '../theme.js';
import { TabPreloader } from './TabPreloader.js';

const BottomTabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = {
  Methods: 'coffee-outline',
  Log: 'notebook-outline',
  Coach: 'chat-question-outline',
  Settings: 'cog-outline',
};

export function TabNavigator() {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <BottomTabs.Navigator
      layout={(props) => <TabPreloader {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPOGRAPHY.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 0, elevation: 0 },
        tabBarIcon: ({ color }) => <Icon name={TAB_ICONS[route.name]} color={color} />,
      })}
    >
      <BottomTabs.Screen name="Methods" component={MethodsScreen} />
      <BottomTabs.Screen name="Log" getComponent={() => LogScreen} />
      <BottomTabs.Screen name="Coach" getComponent={() => CoachScreen} />
      <BottomTabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </BottomTabs.Navigator>
  );
}
