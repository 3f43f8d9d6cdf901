import type { UseQueryResult } from '@tanstack/react-query';

import type { Template } from '../../api/types';
import { getBuiltInTemplates } from '../../domain/builtInTemplates';
import { useLanguage } from '../../i18n';
import { getTemplate, listTemplates } from '../../storage/queries/properties';
import { useLiveQuery } from '../useLiveQuery';

export function useOwnTemplates(): UseQueryResult<Template[]> {
  return useLiveQuery(['templates'], listTemplates);
}

export function useTemplate(templateId: string): UseQueryResult<Template | null> {
  return useLiveQuery(['template', templateId], (reader) => getTemplate(reader, templateId));
}

export function useBuiltInTemplates(): Template[] {
  return getBuiltInTemplates(useLanguage());
}

/** The company's own templates, then the built-in ones. */
export function useAllTemplates(): Template[] {
  const { data: ownTemplates = [] } = useOwnTemplates();
  return [...ownTemplates, ...useBuiltInTemplates()];
}
