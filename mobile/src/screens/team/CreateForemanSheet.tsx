import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createForeman } from '../../api/members';
import {
  Field,
  FilterChips,
  FormSheet,
  requiredText,
  useAppForm,
  validateWith,
  z,
} from '../../components';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useApiClient } from '../../hooks/useApiClient';
import { useCompany } from '../../hooks/useCompany';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useLanguageOptions } from '../../i18n';
import { useAdapters } from '../../providers/AdaptersProvider';
import { ForemanLinkSheet } from './ForemanLinkSheet';
import { createPinSchema, pinInputProps } from './pinField';

interface CreateForemanSheetProps {
  /** The properties whose default foreman the new member becomes. */
  propertyIds?: string[];
  /** Called after `onClose`, once the link has been shown. */
  onCreated?: (memberId: string) => void;
  onClose: () => void;
}

/** Asks for a name, a PIN and a language, and then shows the new foreman's link. */
export function CreateForemanSheet({
  propertyIds,
  onCreated,
  onClose,
}: CreateForemanSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const languageOptions = useLanguageOptions();
  const [locale, setLocale] = useState(useCompany().locale);
  const [id] = useState(useAdapters().generateId);
  const [link, setLink] = useState<{ name: string; url: string } | null>(null);
  const schema = z.object({ name: requiredText(MAX_NAME_LENGTH), pin: createPinSchema(t) });
  const save = useOnlineMutation(
    (values: z.infer<typeof schema>) =>
      createForeman(client, { ...values, id, locale, propertyIds }),
    { onSuccess: (url, { name }) => setLink({ name, url }), errorDisplay: 'inline' },
  );
  const form = useAppForm({
    defaultValues: { name: '', pin: '' },
    ...validateWith(schema),
    onSubmit: ({ value }) => save.run(schema.parse(value)),
  });

  function finish(): void {
    onClose();
    onCreated?.(id);
  }

  if (link) return <ForemanLinkSheet {...link} language={locale} onClose={finish} />;
  return (
    <FormSheet
      form={form}
      title={t('add.foreman')}
      submitLabel={t('add.createAndShowLink')}
      error={save.errorMessage}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.Text label={t('add.name')} autoCapitalize="words" autoFocus />}
      </form.AppField>
      <form.AppField name="pin">
        {(field) => <field.Text {...pinInputProps} label={t('pin.label')} hint={t('pin.hint')} />}
      </form.AppField>
      <Field label={t('add.language')}>
        <FilterChips options={languageOptions} value={locale} onChange={setLocale} />
      </Field>
    </FormSheet>
  );
}
