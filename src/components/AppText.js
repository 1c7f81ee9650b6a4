import { Text } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';
import { TYPOGRAPHY } from '../theme.js';

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of TYPOGRAPHY, `tone` a key of the theme's colours. */
export function AppText({ variant = 'body', tone = 'text', isTabular = false, style, ...props }) {
  const { colors } = useAppTheme();
  return (
    <Text
      style={[TYPOGRAPHY[variant], { color: colors[tone] }, isTabular && TABULAR_FIGURES, style]}
      {...props}
    />
  );
}
