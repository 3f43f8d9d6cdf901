import { useWindowDimensions } from 'react-native';

/** Below this window height the sign-in screens fit only with less spacing and decoration. */
const COMPACT_HEIGHT = 740;

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}
