import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColorName, useToneColors, type Tone } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export function Avatar({ name, size = 40, tone = 'primary' }: AvatarProps): ReactElement {
  const { tint } = useToneColors(tone);
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: tint, height: size, width: size }]}>
      <Text
        variant={size > 48 ? 'section' : 'label'}
        color={getToneColorName(tone)}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderRadius: 999, justifyContent: 'center' },
});
