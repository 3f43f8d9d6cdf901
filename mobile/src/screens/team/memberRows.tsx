import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { resendInvitation, updateMember } from '../../api/members';
import type { Member } from '../../api/types';
import { IconRow, useConfirm, useToast } from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useMember } from '../../hooks/useMember';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { NameSheet } from '../settings/NameSheet';

export function RenameRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const guard = useWriteGuard();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconRow icon="pencil-outline" title={t('rename')} onPress={guard(() => setIsOpen(true))} />
      {isOpen && (
        <NameSheet
          title={t('rename')}
          name={member.name}
          saveName={(name) => updateMember(client, member.id, { name })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ResendInvitationRow({ member: { id, email } }: { member: Member }): ReactElement {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const guard = useWriteGuard();
  const showToast = useToast();
  const resend = useOnlineMutation(() => resendInvitation(client, id), {
    onSuccess: () => showToast({ message: t('invitation.sent', { email }), tone: 'success' }),
  });
  return (
    <IconRow
      icon="email-outline"
      title={t('invitation.resend')}
      disabled={resend.isPending}
      onPress={guard(resend.run)}
    />
  );
}

export function ChangeRoleRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const client = useApiClient();
  const confirm = useConfirm();
  const guard = useWriteGuard();
  const isSelf = useMember().id === member.id;
  const role = member.role === 'admin' ? 'siteManager' : 'admin';
  const save = useOnlineMutation(() => updateMember(client, member.id, { role }), {
    // A former administrator has no access to the team screens.
    onSuccess: () => isSelf && navigation.navigate('Tabs', undefined, { pop: true }),
  });

  async function confirmChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`role.${role}.action`),
      message: t(`role.${role}.message`, { name: member.name }),
      confirmLabel: t('changeRole'),
    });
    if (isConfirmed) await save.run();
  }

  return (
    <IconRow
      icon="shield-account-outline"
      title={t(`role.${role}.action`)}
      disabled={save.isPending}
      onPress={guard(confirmChange)}
    />
  );
}
