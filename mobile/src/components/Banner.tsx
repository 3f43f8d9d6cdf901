import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getToneColorName, radius, spacing, useToneColors, type Tone } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const toneIcons: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const { tint } = useToneColors(tone);
  const color = getToneColorName(tone);
  return (
    <Row
      gap={spacing.md}
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? toneIcons[tone]} color={color} />
      <Column gap={0} flex>
        {title ? (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Touchable onPress={action.onPress} hitSlop={spacing.md} style={styles.action}>
            <Text variant="label" color={color}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={18} color={color} />
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { alignItems: 'center', flexDirection: 'row', paddingTop: spacing.sm },
});
