import type { Member, Property } from '../../api/types';
import type { Reader } from '../database';
import { listMembers } from './common';

export interface Team {
  members: Member[];
  properties: Property[];
}

export async function getTeam(reader: Reader): Promise<Team> {
  return {
    members: await listMembers(reader),
    properties: await reader.getAll<Property>(
      'SELECT * FROM properties WHERE active ORDER BY name COLLATE NOCASE',
    ),
  };
}
