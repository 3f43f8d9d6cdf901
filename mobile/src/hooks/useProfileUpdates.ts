import { useEffect } from 'react';

import type { Profile } from '../session/sessionStore';
import type { Reader } from '../storage/database';
import { getMember } from '../storage/queries/common';
import { getSyncState } from '../storage/syncState';
import { useLiveQuery } from './useLiveQuery';
import { useSession } from './useSession';

async function getPulledProfile(reader: Reader, memberId: string): Promise<Profile | null> {
  const member = await getMember(reader, memberId);
  const { company } = await getSyncState(reader);
  return member && company && { member, company };
}

/** Copies each pulled change of the member or the company into the stored session. */
export function useProfileUpdates(memberId: string): void {
  const updateProfile = useSession((state) => state.updateProfile);
  const { data: profile } = useLiveQuery(['profile'], (reader) =>
    getPulledProfile(reader, memberId),
  );

  useEffect(() => {
    if (profile) void updateProfile(profile);
  }, [profile, updateProfile]);
}
