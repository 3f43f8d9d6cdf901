import { useTranslation } from 'react-i18next';

import type { Member, Property } from '../../api/types';
import { isAssigned } from '../../domain/assignments';

/** Names the member's property, or counts them when there are none or several. */
export function useAssignmentLabel(member: Member, properties: Property[]): string {
  const { t } = useTranslation('team');
  if (member.role === 'admin') return t('allProperties');
  const names = properties
    .filter((property) => isAssigned(member, property))
    .map(({ name }) => name);
  return names.length === 1 ? names.join() : t('propertyCount', { count: names.length });
}
