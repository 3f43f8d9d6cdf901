import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, touchTarget, useAppTheme } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusivePress } from './useExclusivePress';

// Generous estimates in points, which spare a measuring pass in every list row.
const CHARACTER_WIDTH = 8;
const ICON_AND_PADDING_WIDTH = 40;

function CardAction(props: Action & { isStacked: boolean }): ReactElement {
  const { label, icon, onPress, disabled, isStacked } = props;
  const { colors } = useAppTheme();
  const { handlePress, isPending } = useExclusivePress(onPress);
  const color = disabled ? 'textSecondary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.action, isStacked && styles.stackedAction]}
    >
      {isPending && <ActivityIndicator size={18} color={colors.primary} aria-hidden />}
      {!isPending && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={isStacked ? 'badge' : 'label'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** The row of commands at the bottom of an unpadded `Card`. Long labels move below their icons. */
export function CardActions({ actions }: { actions: Action[] }): ReactElement {
  const { colors } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const characterCount = actions.map(({ label }) => label).join('').length;
  const inlineWidth =
    characterCount * CHARACTER_WIDTH * fontScale + actions.length * ICON_AND_PADDING_WIDTH;
  const isStacked = inlineWidth > width - 2 * spacing.lg;
  return (
    <Row gap={0} wrap style={[styles.row, { borderTopColor: colors.divider }]}>
      {actions.map((action) => (
        <CardAction key={action.label} {...action} isStacked={isStacked} />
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
  stackedAction: { flexDirection: 'column', gap: 2, paddingVertical: spacing.sm },
});
