import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '../../api/types';
import { useNewId } from '../../hooks/properties/useNewId';
import { useBuiltInTemplates, useTemplate } from '../../hooks/properties/useTemplates';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMember } from '../../hooks/useMember';
import type { RootScreenProps } from '../../navigation/types';
import { RecordScreen } from '../properties/shared/RecordScreen';
import { TemplateEditor } from './TemplateEditor';
import { TemplateViewer } from './TemplateViewer';

export function TemplateScreen({ route }: RootScreenProps<'Template'>): ReactElement {
  const { t } = useTranslation('templates');
  const { templateId } = route.params;
  const builtInTemplate = useBuiltInTemplates().find(({ id }) => id === templateId);
  const query = useTemplate(templateId);
  const isAdmin = useMember().role === 'admin';
  const isReadOnly = useIsReadOnly();
  if (builtInTemplate) return <TemplateViewer template={builtInTemplate} isCopyable={isAdmin} />;
  return (
    <RecordScreen query={query} title={t('title')}>
      {(template) =>
        isAdmin && !isReadOnly ? (
          <TemplateEditor template={template} isNew={false} />
        ) : (
          <TemplateViewer template={template} isCopyable={false} />
        )
      }
    </RecordScreen>
  );
}

export function NewTemplateScreen({ route }: RootScreenProps<'NewTemplate'>): ReactElement {
  const { t } = useTranslation('properties');
  const id = useNewId();
  const source = useBuiltInTemplates().find((template) => template.id === route.params.sourceId);
  const template: Template = source
    ? { ...source, id, name: t('copyName', { name: source.name }) }
    : { id, name: '', kind: 'other', items: [] };
  return <TemplateEditor template={template} isNew />;
}
