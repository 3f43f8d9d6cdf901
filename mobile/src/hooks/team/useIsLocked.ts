import type { Member } from '../../api/types';
import { isLocked } from '../../domain/foremanAccess';
import { useClockValue } from '../useClockValue';

export function useIsLocked(member: Member): boolean {
  return useClockValue((now) => isLocked(member, now));
}
