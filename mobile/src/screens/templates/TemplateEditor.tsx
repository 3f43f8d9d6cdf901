import { useNavigation } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTemplate, saveTemplate } from '../../api/templates';
import type { Template } from '../../api/types';
import {
  AdministrationNotice,
  Banner,
  Button,
  Header,
  IconButton,
  requiredText,
  Row,
  Screen,
  useAppForm,
  useIsFormDirty,
  useLeaveGuard,
  validateWith,
  z,
} from '../../components';
import { AREA_KINDS } from '../../domain/checklists';
import { MAX_NAME_LENGTH, MAX_POINTS_PER_AREA } from '../../domain/limits';
import { useWhileFocused } from '../../hooks/properties/useWhileFocused';
import { useApiClient } from '../../hooks/useApiClient';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { spacing } from '../../theme';
import { KindChips } from '../properties/shared/KindChips';
import { PointSheet } from '../properties/shared/PointSheet';
import { useDeletion } from '../properties/shared/useDeletion';
import { TemplateItemList } from './TemplateItemList';

interface TemplateEditorProps {
  template: Template;
  isNew: boolean;
}

/** Edits a draft on the phone, and sends the whole template on Save. */
export function TemplateEditor({ template, isNew }: TemplateEditorProps): ReactElement {
  const { t } = useTranslation(['templates', 'properties', 'common']);
  const navigation = useNavigation();
  const client = useApiClient();
  const runWhileFocused = useWhileFocused();
  const confirmDeletion = useDeletion();
  const [isAdding, setIsAdding] = useState(false);
  const save = useOnlineMutation((values: Template) => saveTemplate(client, values), {
    errorDisplay: 'inline',
    onSuccess: () => runWhileFocused(leave),
  });
  const schema = z.object({
    id: z.string(),
    name: requiredText(MAX_NAME_LENGTH),
    kind: z.enum(AREA_KINDS),
    items: z.array(z.string()).min(1, t('noItems')),
  });
  const form = useAppForm({
    defaultValues: template,
    ...validateWith(schema),
    onSubmit: ({ value }) => save.run(value),
  });
  const items = useStore(form.store, (state) => state.values.items);
  const { allowLeave } = useLeaveGuard(useIsFormDirty(form));

  function leave(): void {
    allowLeave();
    navigation.goBack();
  }

  function appendItem(label: string): boolean {
    form.pushFieldValue('items', label);
    return true;
  }

  const deletion = {
    name: template.name,
    message: t('deleteMessage'),
    sendRequest: () => deleteTemplate(client, template.id),
    onDeleted: leave,
  };
  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={t('delete')}
      onPress={() => confirmDeletion(deletion)}
    />
  );
  const footer = (
    <>
      {save.errorMessage && <Banner tone="error" message={save.errorMessage} />}
      <Row gap={spacing.md}>
        <Button
          flex
          variant="outlined"
          icon="plus"
          label={t('properties:point.addShort')}
          accessibilityLabel={t('properties:point.add')}
          disabled={items.length >= MAX_POINTS_PER_AREA}
          onPress={() => setIsAdding(true)}
        />
        <form.AppForm>
          <form.SubmitButton flex label={t('common:save')} />
        </form.AppForm>
      </Row>
    </>
  );

  return (
    <Screen
      header={<Header title={isNew ? t('new') : t('edit')} actions={!isNew && deleteButton} />}
      footer={footer}
    >
      <form.AppField name="items">
        {(field) => (
          <TemplateItemList
            labels={field.state.value}
            error={field.state.meta.errors[0]?.message}
            onChange={field.handleChange}
          >
            <AdministrationNotice />
            <form.AppField name="name">
              {(name) => <name.Text label={t('common:name')} />}
            </form.AppField>
            <form.AppField name="kind">
              {(kind) => <KindChips value={kind.state.value} onChange={kind.handleChange} />}
            </form.AppField>
          </TemplateItemList>
        )}
      </form.AppField>
      {isAdding && (
        <PointSheet otherLabels={items} onSave={appendItem} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}
