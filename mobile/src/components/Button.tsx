import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, spacing, touchTarget, useAppTheme, type ColorName, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusivePress, type PressHandler } from './useExclusivePress';

/** `muted` looks disabled but still takes presses, so that it can explain what is missing. */
type ButtonVariant = 'filled' | 'outlined' | 'text' | 'muted';
type ButtonTone = Exclude<Tone, 'neutral'>;

/** A labelled command, as taken by banners, cards, menus and empty states. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: PressHandler;
  disabled?: boolean;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  tone?: ButtonTone;
  loading?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  flex?: boolean;
  accessibilityLabel?: string;
}

function getContentColor(variant: ButtonVariant, tone: ButtonTone | undefined): ColorName {
  if (variant === 'filled') return 'onAccent';
  if (variant === 'muted') return 'textSecondary';
  return tone ?? (variant === 'outlined' ? 'text' : 'primary');
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, variant = 'filled', tone, disabled = false } = props;
  const { colors } = useAppTheme();
  const { handlePress, isPending } = useExclusivePress(props.onPress);
  const isBusy = props.loading === true || isPending;
  const contentColor = getContentColor(disabled ? 'muted' : variant, tone);
  const variantStyles = {
    filled: { backgroundColor: disabled ? colors.divider : colors[tone ?? 'primary'] },
    muted: { backgroundColor: colors.divider },
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    text: styles.text,
  };
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      style={[styles.button, variantStyles[variant], props.flex && styles.flex]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[contentColor]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: touchTarget.main,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { minHeight: touchTarget.minimum, paddingHorizontal: spacing.sm },
  flex: { alignSelf: 'stretch', flex: 1 },
});
