import { useTranslation } from 'react-i18next';

import type { Template } from '../../../api/types';
import { areaKindIcons, type Option } from '../../../components';

export function useTemplateOptions(templates: Template[]): Option<string>[] {
  const { t } = useTranslation('properties');
  return templates.map(({ id, name, kind, items }) => ({
    value: id,
    label: name,
    description: t('pointCount', { count: items.length }),
    icon: areaKindIcons[kind],
  }));
}
