import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, touchTarget, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only, where a heading already names the field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hideLabel, hint, error, children } = props;
  return (
    <Column gap={6}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Row gap={spacing.xs} role="alert" aria-live="polite">
          <Icon name="alert-circle-outline" size={16} color="error" />
          <Text variant="secondary" color="error">
            {error}
          </Text>
        </Row>
      ) : null}
      {!error && hint ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

export function useInputBoxStyle(state: {
  hasError: boolean;
  isFocused: boolean;
}): StyleProp<ViewStyle> {
  const { colors } = useAppTheme();
  const validColor = state.isFocused ? colors.primary : colors.border;
  return [
    styles.box,
    { backgroundColor: colors.surface, borderColor: state.hasError ? colors.error : validColor },
  ];
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: touchTarget.main,
    paddingHorizontal: 14,
  },
});
