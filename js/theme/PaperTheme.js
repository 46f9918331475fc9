import {configureFonts, MD3LightTheme} from 'react-native-paper';
import {colors, fonts} from './index';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({config: {fontFamily: fonts.regular.fontFamily}}),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.selected,
    secondaryContainer: colors.selected,
    background: colors.page,
    surface: colors.page,
    surfaceVariant: colors.grouped,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    outline: colors.fieldEdge,
    outlineVariant: colors.hairline,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};
