import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={17} fill={colors.brand} />
      <Path
        d="M16 38l13 13 22-25"
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M56.5 8.5q1.3 7.2 8.5 8.5-7.2 1.3-8.5 8.5-1.3-7.2-8.5-8.5 7.2-1.3 8.5-8.5z"
        fill={colors.brandSparkle}
      />
    </Svg>
  );
}
