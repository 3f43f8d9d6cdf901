import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Card } from './Card';
import { Text } from './Text';
import type { PressHandler } from './useExclusivePress';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface StatTileProps {
  value: number | string;
  label: string;
  tone?: Tone;
  onPress?: PressHandler;
}

export function StatTile({ value, label, tone = 'neutral', onPress }: StatTileProps): ReactElement {
  const labelVariant = useIsNarrowWindow() ? 'caption' : 'secondary';
  return (
    <Card
      padded={false}
      onPress={onPress}
      accessibilityLabel={`${value} ${label}`}
      style={styles.tile}
    >
      <Text
        variant="title"
        color={tone === 'neutral' ? 'text' : tone}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant={labelVariant} color="textSecondary" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Widths follow the labels, so that long German words do not break.
  tile: {
    alignSelf: 'stretch',
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '28%',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
});
