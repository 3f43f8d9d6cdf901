import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColorName, radius, spacing, useToneColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'primary' }: BadgeProps): ReactElement {
  const { tint } = useToneColors(tone);
  const color = getToneColorName(tone);
  return (
    <View style={styles.container}>
      <Row gap={spacing.xs} style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="badge" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content's width in a column without changing its alignment in a row.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    borderRadius: radius.badge,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
});
