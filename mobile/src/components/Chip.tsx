import { useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
// On Android a sheet's pan gesture swallows the swipes of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { fontFamily, radius, spacing, touchTarget, useAppTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './useExclusivePress';

/** The selected filter scrolls to this distance from the left edge. */
const SELECTED_CHIP_MARGIN = 120;

interface ChipProps {
  label: string;
  selected?: boolean;
  onPress: PressHandler;
}

export function Chip({ label, selected = false, onPress }: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const chipStyle = {
    backgroundColor: selected ? colors.primary : colors.surface,
    borderColor: selected ? colors.primary : colors.border,
  };
  return (
    <Touchable aria-label={label} aria-selected={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, chipStyle]}>
        <Text
          variant="label"
          color={selected ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={!selected && styles.unselectedLabel}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls sideways, from edge to edge of a parent that has the standard padding. */
export function ChipRow({
  ref,
  children,
}: {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

interface FilterChipsProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const rowRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_CHIP_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <ChipRow ref={rowRef}>
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((previous) => ({ ...previous, [option.value]: layout.x }))
          }
        >
          <Chip
            label={option.count ? `${option.label} ${option.count}` : option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: 280, minHeight: touchTarget.minimum },
  chip: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  unselectedLabel: { fontFamily: fontFamily.medium },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
