import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { duplicateArea, updateArea } from '../../../api/checklists';
import { saveTemplate } from '../../../api/templates';
import {
  FormSheet,
  requiredText,
  useAppForm,
  useToast,
  validateWith,
  z,
} from '../../../components';
import { AREA_KINDS } from '../../../domain/checklists';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { useNewId } from '../../../hooks/properties/useNewId';
import { useApiClient } from '../../../hooks/useApiClient';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import type { AreaDetail } from '../../../storage/queries/areas';
import { KindChips } from '../shared/KindChips';
import { TextSheet } from '../shared/TextSheet';

const nameSchema = requiredText(MAX_NAME_LENGTH);
const areaSchema = z.object({ name: nameSchema, kind: z.enum(AREA_KINDS) });

interface AreaSheetProps {
  area: AreaDetail;
  onClose: () => void;
}

export function EditAreaSheet({ area, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const client = useApiClient();
  const save = useOnlineMutation(
    (values: z.infer<typeof areaSchema>) => updateArea(client, area.id, values),
    { errorDisplay: 'inline', onSuccess: onClose },
  );
  const form = useAppForm({
    defaultValues: { name: area.name, kind: area.kind },
    ...validateWith(areaSchema),
    onSubmit: ({ value }) => save.run(value),
  });
  return (
    <FormSheet form={form} title={t('area.edit')} error={save.errorMessage} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.Text label={t('common:name')} />}
      </form.AppField>
      <form.AppField name="kind">
        {(field) => <KindChips value={field.state.value} onChange={field.handleChange} />}
      </form.AppField>
    </FormSheet>
  );
}

export function DuplicateAreaSheet({ area, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const navigation = useNavigation();
  const client = useApiClient();
  const id = useNewId();
  return (
    <TextSheet
      title={t('area.duplicate')}
      label={t('common:name')}
      hint={t('area.duplicateHint')}
      initialText={t('copyName', { name: area.name })}
      schema={nameSchema}
      sendRequest={(name) => duplicateArea(client, area.id, { id, name })}
      onSaved={() => navigation.dispatch(StackActions.replace('Area', { areaId: id }))}
      onClose={onClose}
    />
  );
}

export function SaveAsTemplateSheet({ area, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const client = useApiClient();
  const showToast = useToast();
  const id = useNewId();
  const items = area.points.map((point) => point.label);
  return (
    <TextSheet
      title={t('area.saveAsTemplate')}
      label={t('common:name')}
      hint={t('area.saveAsTemplateHint')}
      initialText={area.name}
      schema={nameSchema}
      sendRequest={(name) => saveTemplate(client, { id, name, kind: area.kind, items })}
      onSaved={() => showToast({ message: t('area.templateSaved') })}
      onClose={onClose}
    />
  );
}
