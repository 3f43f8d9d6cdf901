import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '../theme';
import { useExclusivePress, type PressHandler } from './useExclusivePress';

/** Returns a pull-to-refresh control that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh?: PressHandler,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const { handlePress, isPending } = useExclusivePress(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.textSecondary}
    />
  );
}
