import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { darkColors, lightColors, type Palette } from './colors';
import { fontFamily } from './typography';

type AppTheme = MD3Theme & { colors: Palette };

const fonts = configureFonts({
  config: { fontFamily: fontFamily.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  const colors = {
    ...base.colors,
    ...palette,
    onPrimary: palette.onAccent,
    onSurface: palette.text,
    onSurfaceVariant: palette.textSecondary,
    outline: palette.border,
    outlineVariant: palette.divider,
    backdrop: palette.scrim,
  };
  return { ...base, fonts, colors };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
