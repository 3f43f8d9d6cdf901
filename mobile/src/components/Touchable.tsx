import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useExclusivePress, type PressHandler } from './useExclusivePress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: button role, pressed state and double-tap protection. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactElement {
  const { handlePress } = useExclusivePress(onPress);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
