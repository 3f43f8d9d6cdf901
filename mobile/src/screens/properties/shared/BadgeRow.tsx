import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ListRow } from '../../../components';
import type { ListRowProps } from '../../../components/ListRow';
import { spacing } from '../../../theme';

/** In points at font scale 1. */
const MIN_WIDTH_FOR_TRAILING_BADGE = 360;

/** On a narrow phone or with large text, the badge moves below the title to leave it the width. */
export function BadgeRow({
  badge,
  children,
  ...props
}: ListRowProps & { badge: ReactElement }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGE;
  return (
    <ListRow chevron={false} {...props} trailing={isStacked ? undefined : badge}>
      {children}
      {isStacked && <View style={{ paddingTop: spacing.xs }}>{badge}</View>}
    </ListRow>
  );
}
