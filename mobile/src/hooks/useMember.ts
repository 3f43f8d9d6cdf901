import { createContext } from 'react';

import type { Member } from '../api/types';
import type { Profile } from '../session/sessionStore';
import { useRequiredContext } from './useRequiredContext';

export const ProfileContext = createContext<Profile | null>(null);

export function useMember(): Member {
  return useRequiredContext(ProfileContext, 'DataProvider').member;
}
