import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useAppTheme } from '../theme';

export function useNavigationTheme(): Theme {
  const { colors, dark } = useAppTheme();
  return useMemo(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        background: colors.background,
        border: colors.divider,
        card: colors.surface,
        notification: colors.error,
        primary: colors.primary,
        text: colors.text,
      },
    }),
    [colors, dark],
  );
}
