import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColorName, spacing, useToneColors, type Tone } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps): ReactElement {
  const { tint } = useToneColors(tone);
  return (
    <Column gap={spacing.lg} style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tint }]}>
        <Icon name={icon} size={52} color={getToneColorName(tone)} />
      </View>
      <Column gap={spacing.sm} style={styles.texts}>
        <Text variant="title" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm, paddingTop: spacing.xl },
  circle: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: 52,
    height: 104,
    justifyContent: 'center',
    width: 104,
  },
  texts: { paddingBottom: spacing.sm, paddingHorizontal: spacing.md },
  title: { fontSize: 22, lineHeight: 28 },
});
