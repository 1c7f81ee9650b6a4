import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { configureFonts } from 'react-native-paper';
import { create as createTailwind } from 'twrnc';

export const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

// Each weight is its own family: Android does not select a bundled font file by fontWeight.
export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  headline: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  header: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  instruction: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
};

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F8F6F3',
  dialog: '#FFFFFF',
  hairline: '#E8E2DB',
  text: '#2B2420',
  muted: '#665D55',
  accent: '#A8480F',
  onAccent: '#FFFFFF',
  accentTint: '#FCE9DB',
  water: '#1864AB',
  waterTint: '#B5D4F0',
  error: '#B3261E',
  errorTint: '#FCEBE9',
  fieldBorder: '#8C8279',
};

const DARK_COLORS = {
  background: '#161311',
  surface: '#241F1B',
  dialog: '#2B2521',
  hairline: '#3A322C',
  text: '#F3EDE7',
  muted: '#B3A89E',
  accent: '#F2A46B',
  onAccent: '#2B1403',
  accentTint: '#43260F',
  water: '#74B8F5',
  waterTint: '#2F5273',
  error: '#FF9C92',
  errorTint: '#3F1D19',
  fieldBorder: '#8C8279',
};

// `ink` is text on `tint`. `tile` is behind a drawing, whose dark outline needs a light ground.
const LIGHT_FAMILY_COLORS = {
  pourover: { ink: '#1864AB', tint: '#E3F0FB', tile: '#E3F0FB' },
  immersion: { ink: '#0A705F', tint: '#DFF3EE', tile: '#DFF3EE' },
  espresso: { ink: '#B0302A', tint: '#FCE6E3', tile: '#FCE6E3' },
  stovetop: { ink: '#805A00', tint: '#FAF0D4', tile: '#FAF0D4' },
  coldbrew: { ink: '#554EC0', tint: '#EBEAFB', tile: '#EBEAFB' },
  ceremony: { ink: '#A12F78', tint: '#FBE6F2', tile: '#FBE6F2' },
};

const DARK_FAMILY_COLORS = {
  pourover: { ink: '#8CC4F7', tint: '#16293B', tile: '#A9C4DC' },
  immersion: { ink: '#74D3BF', tint: '#122E29', tile: '#A3C9BF' },
  espresso: { ink: '#FFA39A', tint: '#3B1C19', tile: '#DDB3AE' },
  stovetop: { ink: '#E8C466', tint: '#32280E', tile: '#D6C594' },
  coldbrew: { ink: '#B9B4FA', tint: '#252345', tile: '#BAB7E0' },
  ceremony: { ink: '#F2A2D2', tint: '#391A2E', tile: '#D9B2CB' },
};

function createPaperTheme(colors, inverseColors, isDark) {
  const createAccentRole = (role, capitalizedRole) => ({
    [role]: colors.accent,
    [`on${capitalizedRole}`]: colors.onAccent,
    [`${role}Container`]: colors.accentTint,
    [`on${capitalizedRole}Container`]: colors.accent,
  });
  return {
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: FONTS.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...createAccentRole('primary', 'Primary'),
      ...createAccentRole('secondary', 'Secondary'),
      ...createAccentRole('tertiary', 'Tertiary'),
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.hairline,
      onSurfaceDisabled: colors.muted,
      error: colors.error,
      onError: colors.background,
      errorContainer: colors.errorTint,
      onErrorContainer: colors.error,
      outline: colors.fieldBorder,
      outlineVariant: colors.hairline,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: 'rgba(12, 9, 7, 0.55)',
      elevation: {
        level0: 'transparent',
        ...Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, colors.dialog])),
      },
    },
  };
}

function createNavigationTheme(colors, isDark) {
  const createFont = (fontFamily) => ({ fontFamily, fontWeight: '400' });
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.hairline,
      notification: colors.accent,
    },
    fonts: {
      regular: createFont(FONTS.regular),
      medium: createFont(FONTS.medium),
      bold: createFont(FONTS.bold),
      heavy: createFont(FONTS.bold),
    },
  };
}

/** Builds the tokens of `colorScheme` for twrnc, Paper and React Navigation. */
export function createTheme(colorScheme, fontScale = 1) {
  const isDark = colorScheme === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    isDark,
    // Above this scale, rows of text stack vertically.
    isLargeText: fontScale > 1.3,
    colors,
    familyColors: isDark ? DARK_FAMILY_COLORS : LIGHT_FAMILY_COLORS,
    tw: createTailwind({
      theme: { colors, extend: { maxWidth: { content: '680px' } } },
    }),
    paper: createPaperTheme(colors, isDark ? LIGHT_COLORS : DARK_COLORS, isDark),
    navigation: createNavigationTheme(colors, isDark),
  };
}
