import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ThemeContext } from '../hooks/useAppTheme.js';
import { useServices } from '../hooks/useServices.js';
import { useSettingsStore } from '../hooks/useStores.js';
import { createTheme } from '../theme.js';
import { Icon } from './Icon.js';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

export function AppThemeProvider({ children }) {
  const { setNativeColorScheme } = useServices();
  const themePreference = useSettingsStore((state) => state.themePreference);
  const systemColorScheme = useColorScheme();
  const colorScheme = themePreference === 'system' ? systemColorScheme : themePreference;
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => createTheme(colorScheme, fontScale), [colorScheme, fontScale]);

  useEffect(() => {
    setNativeColorScheme(themePreference);
  }, [setNativeColorScheme, themePreference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
