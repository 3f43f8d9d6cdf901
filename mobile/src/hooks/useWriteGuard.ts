import { useNavigation } from '@react-navigation/native';

import { useIsReadOnly } from './useIsReadOnly';

type WriteGuard = <Arguments extends unknown[]>(
  action: (...values: Arguments) => unknown,
) => (...values: Arguments) => unknown;

/** Returns a wrapper that opens the subscribe prompt in place of `action` while read-only. */
export function useWriteGuard(): WriteGuard {
  const isReadOnly = useIsReadOnly();
  const navigation = useNavigation();
  return (action) => (isReadOnly ? () => navigation.navigate('Subscription') : action);
}
