import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** Returns whether German labels that share a row need smaller type. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}
