import type { Member, Property } from '../api/types';

/** A foreman is assigned to the properties whose default foreman they are. */
export function isAssigned(member: Member, property: Property): boolean {
  return member.role === 'foreman'
    ? property.defaultForemanId === member.id
    : property.siteManagerIds.includes(member.id);
}
