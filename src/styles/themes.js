import { DarkTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';

import { getTypeface } from './fonts';
import { colors } from './tokens';

export const paperThemeOverrides = {
  dark: true,
  fonts: configureFonts({ config: { fontFamily: getTypeface('ja').regular } }),
  colors: {
    primary: colors.accent,
    onPrimary: colors.onAccent,
    background: colors.screen,
    surface: colors.panel,
    onSurface: colors.text,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onAccent,
    outlineVariant: colors.strongBorder,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.screen,
    card: colors.bar,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
};
