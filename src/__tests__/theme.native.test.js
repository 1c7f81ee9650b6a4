import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { createTheme } from '../theme.js';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const SURFACES = ['background', 'surface', 'dialog'];
const OVERLAY_ROLES = ['shadow', 'scrim', 'backdrop', 'level0'];

const BACKGROUNDS_BY_FOREGROUND = {
  text: [...SURFACES, 'accentTint', 'errorTint'],
  muted: [...SURFACES, 'accentTint', 'hairline'],
  accent: [...SURFACES, 'accentTint', 'errorTint'],
  error: [...SURFACES, 'errorTint'],
  water: SURFACES,
  onAccent: ['accent'],
};

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));
}

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns the [foreground, background] key pairs of `colors` that do not reach `minContrast`. */
function findLowContrastPairs(colors, pairs, minContrast = MIN_TEXT_CONTRAST) {
  const hasContrast = (pair) => computeContrast(...pair.map((key) => colors[key])) >= minContrast;
  return pairs.filter((pair) => !hasContrast(pair));
}

function flattenPaperColors({ elevation, ...colors }) {
  return { ...colors, ...elevation };
}

test('the contrast formula gives the WCAG reference values', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', MD3LightTheme],
  ['dark', MD3DarkTheme],
])('the %s theme', (colorScheme, defaultPaperTheme) => {
  const { colors, familyColors, paper } = createTheme(colorScheme);

  test('text tokens have a contrast of 4.5 on their backgrounds', () => {
    const pairs = Object.entries(BACKGROUNDS_BY_FOREGROUND).flatMap(([foreground, backgrounds]) =>
      backgrounds.map((background) => [foreground, background]),
    );
    expect(findLowContrastPairs(colors, pairs)).toEqual([]);
  });

  test.each(Object.keys(familyColors))('the %s colors have a contrast of 4.5', (family) => {
    const pairs = [
      ...['ink', 'text', 'muted'].map((foreground) => [foreground, 'tint']),
      ...SURFACES.map((background) => ['ink', background]),
      ['onAccent', 'ink'],
    ];
    expect(findLowContrastPairs({ ...colors, ...familyColors[family] }, pairs)).toEqual([]);
  });

  test('field borders have a contrast of 3', () => {
    const pairs = SURFACES.map((background) => ['fieldBorder', background]);
    expect(findLowContrastPairs(colors, pairs, MIN_CONTROL_CONTRAST)).toEqual([]);
  });

  test('each Paper "on" color has a contrast of 4.5 on its role', () => {
    const pairs = Object.keys(paper.colors)
      .filter((role) => /^on[A-Z]/.test(role))
      .map((role) => [role, role[2].toLowerCase() + role.slice(3)]);
    const inversePairs = ['inverseOnSurface', 'inversePrimary'].map((role) => [
      role,
      'inverseSurface',
    ]);
    expect(findLowContrastPairs(paper.colors, [...pairs, ...inversePairs])).toEqual([]);
  });

  test('no Paper role is left to its default color', () => {
    const listRoles = (theme) => Object.keys(flattenPaperColors(theme.colors)).sort();
    expect(listRoles(paper)).toEqual(listRoles(defaultPaperTheme));
  });

  test('every Paper color, overlays aside, is a token of the app', () => {
    const tokens = ['light', 'dark'].flatMap((scheme) => Object.values(createTheme(scheme).colors));
    const otherColors = Object.entries(flattenPaperColors(paper.colors)).filter(
      ([role, color]) => !OVERLAY_ROLES.includes(role) && !tokens.includes(color),
    );
    expect(otherColors).toEqual([]);
  });
});
