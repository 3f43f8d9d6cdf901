import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of the parent. */
  flex?: boolean;
}

export function Column({
  gap = spacing.md,
  align,
  justify,
  wrap,
  flex,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        wrap && { flexWrap: 'wrap' },
        flex && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  gap = spacing.sm,
  align = 'center',
  style,
  ...props
}: StackProps): ReactElement {
  return <Column gap={gap} align={align} {...props} style={[{ flexDirection: 'row' }, style]} />;
}
