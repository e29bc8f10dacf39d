import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import tokens from './tokens.json';

const [xs, sm, md, lg, xl, xxl, xxxl] = tokens.spacing;
export const spacing = { xs, sm, md, lg, xl, xxl, xxxl };
export const { radius, orderStatusTones } = tokens;
export const TOUCH_TARGET_SIZE = 44;
export const FIELD_HEIGHT = 52;
// Paper leaves this much room above an outlined input for its label. Picked fields match it.
export const FIELD_LABEL_MARGIN = 6;

// Each weight is its own family, because Android does not select a bundled font by weight.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
};

// The camera, the photo viewer and the signature pad look the same in both themes.
const FIXED_COLORS = {
  backdrop: 'rgba(0, 0, 0, 0.55)',
  media: '#000000',
  onMedia: '#FFFFFF',
  signaturePad: '#FFFFFF',
  onSignaturePad: tokens.light.primary,
};

function createFont(fontFamily) {
  return { fontFamily, fontWeight: 'normal' };
}

function createTheme(baseTheme, { tones, ...palette }) {
  return {
    ...baseTheme,
    tones,
    fonts: mapValues(baseTheme.fonts, (font) => ({
      ...font,
      ...createFont(font.fontWeight === '500' ? fontFamilies.semiBold : fontFamilies.regular),
      letterSpacing: 0,
    })),
    colors: {
      ...baseTheme.colors,
      ...palette,
      ...FIXED_COLORS,
      onBackground: palette.text,
      onSurface: palette.text,
      onSurfaceVariant: palette.textSecondary,
      outlineVariant: palette.border,
      primaryContainer: palette.surfaceVariant,
      onPrimaryContainer: palette.primary,
      secondaryContainer: palette.surfaceVariant,
      onSecondaryContainer: palette.primary,
      surfaceDisabled: tones.gray.container,
      onSurfaceDisabled: palette.textSecondary,
      inverseSurface: palette.text,
      inverseOnSurface: palette.surface,
      inversePrimary: baseTheme.dark ? tokens.light.primary : palette.accent,
      error: tones.red.text,
      elevation: mapValues(baseTheme.colors.elevation, (color, level) =>
        level === 'level0' ? color : palette.surface,
      ),
    },
  };
}

export const themes = {
  light: createTheme(MD3LightTheme, tokens.light),
  dark: createTheme(MD3DarkTheme, tokens.dark),
};

export function createNavigationTheme({ dark, colors }) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: createFont(fontFamilies.regular),
      medium: createFont(fontFamilies.semiBold),
      bold: createFont(fontFamilies.semiBold),
      heavy: createFont(fontFamilies.bold),
    },
  };
}

/** Returns the color that `name` has in `theme`: a palette key or a tone such as "red". */
export function getThemeColor(theme, name) {
  return theme.colors[name] ?? theme.tones[name].text;
}
