import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { touchTarget, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { PressHandler } from './useExclusivePress';

/** The default icon colour of the enclosing container. */
export const IconColorContext = createContext<ColorName>('text');

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  const defaultColor = useContext(IconColorContext);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color ?? defaultColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: touchTarget.minimum,
    justifyContent: 'center',
    width: touchTarget.minimum,
  },
  disabled: { opacity: 0.38 },
});
