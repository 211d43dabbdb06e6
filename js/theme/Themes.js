import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {createTones, darkColors, lightColors} from './Colors';
import {fonts, radius, sizes, spacing, typography} from './Tokens';

function createPaperTheme(colors, isDark) {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({config: {fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0}}),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      tertiary: colors.info,
      onTertiary: colors.surface,
      tertiaryContainer: colors.infoTint,
      onTertiaryContainer: colors.info,
      error: colors.error,
      onError: colors.surface,
      errorContainer: colors.errorTint,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutralTint,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.neutralTint,
      onSurfaceDisabled: colors.textDisabled,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.primaryTint,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

function createNavigationTheme(colors, isDark) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
      medium: {fontFamily: fonts.semiBold, fontWeight: 'normal'},
      bold: {fontFamily: fonts.bold, fontWeight: 'normal'},
      heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
    },
  };
}

function createTheme(colors, isDark) {
  return {
    isDark,
    colors,
    tones: createTones(colors),
    spacing,
    radius,
    sizes,
    fonts,
    typography,
    paper: createPaperTheme(colors, isDark),
    navigation: createNavigationTheme(colors, isDark),
    calendar: {calendarBackground: 'transparent', weekVerticalMargin: 0},
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
