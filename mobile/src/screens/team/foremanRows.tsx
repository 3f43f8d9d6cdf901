import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { renewForemanLink, resetPin } from '../../api/members';
import type { Member } from '../../api/types';
import {
  FormSheet,
  IconRow,
  Text,
  useAppForm,
  useConfirm,
  useToast,
  validateWith,
  z,
} from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { ForemanLinkSheet } from './ForemanLinkSheet';
import { createPinSchema, pinInputProps } from './pinField';

export function RenewLinkRow({ member: { id, name, locale } }: { member: Member }): ReactElement {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const confirm = useConfirm();
  const [url, setUrl] = useState<string | null>(null);
  const renewal = useOnlineMutation(() => renewForemanLink(client, id), { onSuccess: setUrl });

  async function confirmRenewal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('link.renewTitle'),
      message: t('link.renewMessage', { name }),
      confirmLabel: t('link.renewConfirm'),
    });
    if (isConfirmed) await renewal.run();
  }

  return (
    <>
      <IconRow
        icon="link-variant"
        title={t('link.renew')}
        subtitle={t('link.renewHint')}
        disabled={renewal.isPending}
        onPress={confirmRenewal}
      />
      {url !== null && (
        <ForemanLinkSheet name={name} language={locale} url={url} onClose={() => setUrl(null)} />
      )}
    </>
  );
}

function ResetPinSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const showToast = useToast();
  const save = useOnlineMutation((pin: string) => resetPin(client, member.id, pin), {
    errorDisplay: 'inline',
    onSuccess: () => {
      showToast({ message: t('pin.saved'), tone: 'success' });
      onClose();
    },
  });
  const form = useAppForm({
    defaultValues: { pin: '' },
    ...validateWith(z.object({ pin: createPinSchema(t) })),
    onSubmit: ({ value }) => save.run(value.pin),
  });
  return (
    <FormSheet form={form} title={t('pin.reset')} error={save.errorMessage} onClose={onClose}>
      <Text color="textSecondary">{t('pin.resetMessage', { name: member.name })}</Text>
      <form.AppField name="pin">
        {(field) => <field.Text {...pinInputProps} label={t('pin.new')} hint={t('pin.hint')} />}
      </form.AppField>
    </FormSheet>
  );
}

export function ResetPinRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('team');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconRow
        icon="dialpad"
        title={t('pin.reset')}
        subtitle={t('pin.resetHint')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ResetPinSheet member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
}
