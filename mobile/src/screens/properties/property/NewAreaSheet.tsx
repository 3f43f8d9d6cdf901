import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createArea } from '../../../api/checklists';
import type { AreaKind, Template } from '../../../api/types';
import {
  FormSheet,
  requiredText,
  SelectField,
  useAppForm,
  validateWith,
  type Option,
  z,
} from '../../../components';
import { parseAreaKind } from '../../../domain/checklists';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { useNewId } from '../../../hooks/properties/useNewId';
import { useAllTemplates } from '../../../hooks/properties/useTemplates';
import { useWhileFocused } from '../../../hooks/properties/useWhileFocused';
import { useApiClient } from '../../../hooks/useApiClient';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { KindChips } from '../shared/KindChips';
import { useTemplateOptions } from '../shared/useTemplateOptions';

const NO_TEMPLATE_ID = 'none';

const schema = z.object({ name: requiredText(MAX_NAME_LENGTH) });

interface NewAreaSheetProps {
  propertyId: string;
  onCreated: (areaId: string) => void;
  onClose: () => void;
}

/** Until the user chooses them, the kind follows the name and the template follows the kind. */
export function NewAreaSheet({ propertyId, onCreated, onClose }: NewAreaSheetProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const client = useApiClient();
  const runWhileFocused = useWhileFocused();
  const id = useNewId();
  const templates = useAllTemplates();
  const [chosenKind, setChosenKind] = useState<AreaKind>();
  const [chosenTemplateId, setChosenTemplateId] = useState<string>();
  const templateOptions: Option<string>[] = [
    ...useTemplateOptions(templates),
    { value: NO_TEMPLATE_ID, label: t('area.noTemplate'), icon: 'playlist-edit' },
  ];

  function resolveChoices(name: string): { kind: AreaKind; template?: Template } {
    const chosenTemplate = templates.find((template) => template.id === chosenTemplateId);
    const kind = chosenKind ?? chosenTemplate?.kind ?? parseAreaKind(name);
    if (chosenTemplateId || kind === 'other') return { kind, template: chosenTemplate };
    return { kind, template: templates.find((template) => template.kind === kind) };
  }

  function sendRequest(name: string): Promise<void> {
    const { kind, template } = resolveChoices(name);
    return createArea(client, propertyId, { id, name, kind, labels: template?.items ?? [] });
  }

  const save = useOnlineMutation(sendRequest, {
    errorDisplay: 'inline',
    onSuccess: () => {
      onClose();
      runWhileFocused(() => onCreated(id));
    },
  });
  const form = useAppForm({
    defaultValues: { name: '' },
    ...validateWith(schema),
    onSubmit: ({ value }) => save.run(value.name),
  });
  const { kind, template } = resolveChoices(useStore(form.store, (state) => state.values.name));

  return (
    <FormSheet form={form} title={t('area.new')} error={save.errorMessage} onClose={onClose}>
      <form.AppField name="name">
        {(field) => (
          <field.Text
            label={t('common:name')}
            placeholder={t('area.namePlaceholder')}
            autoFocus
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
      <KindChips value={kind} onChange={setChosenKind} />
      <SelectField
        label={t('area.template')}
        hint={
          template
            ? t('area.templateHint', { count: template.items.length })
            : t('area.noTemplateHint')
        }
        options={templateOptions}
        value={template?.id ?? NO_TEMPLATE_ID}
        onChange={setChosenTemplateId}
      />
    </FormSheet>
  );
}
