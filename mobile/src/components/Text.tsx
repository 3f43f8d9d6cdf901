import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useAppTheme, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useAppTheme();
  const colorName = color ?? (variant === 'secondary' ? 'textSecondary' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // German compounds can be wider than a row.
      android_hyphenationFrequency="normal"
      {...props}
      style={[
        typography[variant],
        { color: colors[colorName], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
