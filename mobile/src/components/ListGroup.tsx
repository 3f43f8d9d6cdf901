import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardEdgeShadow, radius, useAppTheme, useToneColors, type Tone } from '../theme';

export type GroupPosition = 'only' | 'first' | 'middle' | 'last';

export function getGroupPosition(index: number, count: number): GroupPosition {
  if (count === 1) return 'only';
  if (index === 0) return 'first';
  return index === count - 1 ? 'last' : 'middle';
}

interface GroupItemProps {
  position: GroupPosition;
  /** Tints the background. */
  tone?: Tone;
  children: ReactNode;
}

/** One slice of a card, so that the items of a virtualized list look like one `ListGroup`. */
export function GroupItem({ position, tone, children }: GroupItemProps): ReactElement {
  const { colors } = useAppTheme();
  const { tint } = useToneColors(tone ?? 'neutral');
  const isFirst = position === 'first' || position === 'only';
  const isLast = position === 'last' || position === 'only';
  return (
    <View
      style={[
        { backgroundColor: tone ? tint : colors.surface, borderTopColor: colors.divider },
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** A card of a few rows, with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupItem key={row.key} position={getGroupPosition(index, rows.length)}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  divided: { borderTopWidth: 1 },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: cardEdgeShadow,
  },
});
