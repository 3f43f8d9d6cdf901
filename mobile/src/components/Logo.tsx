import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={18} fill={colors.brand} />
      <Path
        d="M16 39l12 12 22-26"
        fill="none"
        stroke={colors.onHeader}
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M56 8l2.5 6.5L65 17l-6.5 2.5L56 26l-2.5-6.5L47 17l6.5-2.5z"
        fill={colors.brandSparkle}
      />
    </Svg>
  );
}
