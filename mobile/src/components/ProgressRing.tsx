import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { fontFamily, useAppTheme, useToneColors, type Tone } from '../theme';
import { Text } from './Text';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  accessibilityLabel?: string;
  size?: number;
  tone?: Tone;
  /** Draws the ring in white, for `HeaderBand`. */
  onHeader?: boolean;
}

export function ProgressRing(props: ProgressRingProps): ReactElement {
  const { progress, label, size = 72, tone = 'primary', onHeader = false } = props;
  const { colors } = useAppTheme();
  const { foreground } = useToneColors(tone);
  const strokeWidth = Math.round(size / 11);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel ?? label}
      style={[styles.ring, { height: size, width: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} fill="none" stroke={onHeader ? colors.headerTrack : colors.divider} />
        {progress > 0 && (
          <Circle
            {...circle}
            fill="none"
            stroke={onHeader ? colors.onHeader : foreground}
            strokeDasharray={[circumference * progress, circumference]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <Text
        variant={label.length >= size / 12 ? 'caption' : 'label'}
        color={onHeader ? 'onHeader' : 'text'}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  label: { fontFamily: fontFamily.bold },
});
