import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, requiredText, useAppForm, validateWith, z } from '../../components';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';

const schema = z.object({ name: requiredText(MAX_NAME_LENGTH) });

interface NameSheetProps {
  title: string;
  name: string;
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Renames a member or the company. */
export function NameSheet({ title, name, saveName, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const save = useOnlineMutation(saveName, { onSuccess: onClose, errorDisplay: 'inline' });
  const form = useAppForm({
    defaultValues: { name },
    ...validateWith(schema),
    onSubmit: ({ value }) => save.run(value.name.trim()),
  });
  return (
    <FormSheet form={form} title={title} error={save.errorMessage} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.Text label={t('name')} autoCapitalize="words" autoFocus />}
      </form.AppField>
    </FormSheet>
  );
}
