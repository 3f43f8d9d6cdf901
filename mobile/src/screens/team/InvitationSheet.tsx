import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { inviteMember } from '../../api/members';
import {
  emailAddress,
  emailInputProps,
  FormSheet,
  requiredText,
  useAppForm,
  useToast,
  validateWith,
  z,
} from '../../components';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { useApiClient } from '../../hooks/useApiClient';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useAdapters } from '../../providers/AdaptersProvider';

const schema = z.object({ name: requiredText(MAX_NAME_LENGTH), email: emailAddress });

interface InvitationSheetProps {
  /** The properties that the new site manager is assigned to. */
  propertyIds?: string[];
  onCreated?: (memberId: string) => void;
  onClose: () => void;
}

export function InvitationSheet({
  propertyIds,
  onCreated,
  onClose,
}: InvitationSheetProps): ReactElement {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const showToast = useToast();
  const [id] = useState(useAdapters().generateId);
  const save = useOnlineMutation(
    (values: z.infer<typeof schema>) =>
      inviteMember(client, { ...values, id, propertyIds, role: 'siteManager' }),
    {
      errorDisplay: 'inline',
      onSuccess: (_result, { email }) => {
        showToast({ message: t('invitation.sent', { email }), tone: 'success' });
        onClose();
        onCreated?.(id);
      },
    },
  );
  const form = useAppForm({
    defaultValues: { name: '', email: '' },
    ...validateWith(schema),
    onSubmit: ({ value }) => save.run(schema.parse(value)),
  });
  return (
    <FormSheet
      form={form}
      title={t('add.siteManager')}
      submitLabel={t('add.sendInvitation')}
      error={save.errorMessage}
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.Text label={t('add.name')} autoCapitalize="words" autoFocus />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.Text {...emailInputProps} label={t('add.email')} />}
      </form.AppField>
    </FormSheet>
  );
}
