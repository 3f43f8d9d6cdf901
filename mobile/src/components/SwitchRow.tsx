import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useAppTheme } from '../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, for a large touch target and one screen reader stop. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} color={colors.primary} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
