import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, touchTarget, useAppTheme } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

function CardAction({ label, icon, onPress, disabled }: Action): ReactElement {
  const { colors } = useAppTheme();
  const { handlePress, isPending } = useExclusivePress(onPress);
  const color = disabled ? 'textSecondary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={styles.action}
    >
      {isPending && <ActivityIndicator size={18} color={colors.primary} aria-hidden />}
      {!isPending && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The row of commands at the bottom of an unpadded `Card`. Wraps when the labels are long. */
export function CardActions({ actions }: { actions: Action[] }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Row gap={0} wrap style={[styles.row, { borderTopColor: colors.divider }]}>
      {actions.map((action) => (
        <CardAction key={action.label} {...action} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingHorizontal: spacing.xs },
  action: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.xs,
  },
});
