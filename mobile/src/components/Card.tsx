import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { cardShadow, radius, spacing, useAppTheme } from '../theme';
import { Touchable } from './Touchable';
import type { PressHandler } from './useExclusivePress';

interface CardProps {
  onPress?: PressHandler;
  accessibilityLabel?: string;
  /** `false` for content that brings its own padding, such as rows and `CardActions`. */
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  accessibilityLabel,
  padded = true,
  style,
  children,
}: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const props = {
    'aria-label': accessibilityLabel,
    style: [styles.card, padded && styles.padded, { backgroundColor: colors.surface }, style],
    children,
  };
  return onPress ? <Touchable {...props} onPress={onPress} /> : <View {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: cardShadow },
  padded: { gap: spacing.md, padding: spacing.lg },
});
