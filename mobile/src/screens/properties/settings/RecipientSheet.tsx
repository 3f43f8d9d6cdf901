import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createRecipient, updateRecipient } from '../../../api/properties';
import type { Recipient } from '../../../api/types';
import {
  emailAddress,
  emailInputProps,
  FormSheet,
  useAppForm,
  validateWith,
  z,
} from '../../../components';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { useNewId } from '../../../hooks/properties/useNewId';
import { useApiClient } from '../../../hooks/useApiClient';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import type { PropertyDetail } from '../../../storage/queries/properties';

interface RecipientSheetProps {
  property: PropertyDetail;
  /** The recipient to edit. Without it the sheet adds one. */
  recipient?: Recipient;
  onClose: () => void;
}

export function RecipientSheet({
  property,
  recipient,
  onClose,
}: RecipientSheetProps): ReactElement {
  const { t } = useTranslation('properties');
  const client = useApiClient();
  const newId = useNewId();
  const id = recipient?.id ?? newId;
  const isUnused = (email: string) =>
    !property.recipients.some(
      (other) => other.id !== id && other.email.toLowerCase() === email.toLowerCase(),
    );
  const schema = z.object({
    email: emailAddress.refine(isUnused, t('recipients.duplicate')),
    name: z.string().trim().max(MAX_NAME_LENGTH),
  });
  const save = useOnlineMutation(
    (body: Pick<Recipient, 'email' | 'name'>) =>
      recipient
        ? updateRecipient(client, id, body)
        : createRecipient(client, property.id, { id, ...body }),
    { errorDisplay: 'inline', onSuccess: onClose },
  );
  const form = useAppForm({
    defaultValues: { email: recipient?.email ?? '', name: recipient?.name ?? '' },
    ...validateWith(schema),
    onSubmit: ({ value }) =>
      save.run({ email: value.email.trim(), name: value.name.trim() || null }),
  });
  return (
    <FormSheet
      form={form}
      title={recipient ? t('recipients.edit') : t('recipients.add')}
      error={save.errorMessage}
      onClose={onClose}
    >
      <form.AppField name="email">
        {(field) => (
          <field.Text
            label={t('recipients.email')}
            hint={t('recipients.hint')}
            {...emailInputProps}
            autoFocus
          />
        )}
      </form.AppField>
      <form.AppField name="name">
        {(field) => (
          <field.Text
            label={t('recipients.name')}
            autoCapitalize="words"
            onSubmitEditing={() => form.handleSubmit()}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
