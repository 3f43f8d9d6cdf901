import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setMemberActive } from '../../api/members';
import type { Member } from '../../api/types';
import { Button, useConfirm } from '../../components';
import { useApiClient } from '../../hooks/useApiClient';
import { useMember } from '../../hooks/useMember';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../hooks/useWriteGuard';

/** Deactivates or reactivates a member other than oneself. Deactivation outlasts the trial. */
export function ActivationButton({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation('team');
  const client = useApiClient();
  const confirm = useConfirm();
  const guard = useWriteGuard();
  const isSelf = useMember().id === member.id;
  const save = useOnlineMutation((isActive: boolean) =>
    setMemberActive(client, member.id, isActive),
  );

  async function confirmDeactivation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deactivate.title', { name: member.name }),
      message: member.role === 'foreman' ? t('deactivate.foremanMessage') : t('deactivate.message'),
      confirmLabel: t('deactivate.action'),
      destructive: true,
    });
    if (isConfirmed) await save.run(false);
  }

  if (isSelf) return null;
  if (!member.active) {
    return (
      <Button
        icon="account-check-outline"
        label={t('reactivate')}
        onPress={guard(() => save.run(true))}
      />
    );
  }
  return (
    <Button
      variant="outlined"
      tone="error"
      icon="account-off-outline"
      label={t('deactivate.action')}
      onPress={confirmDeactivation}
    />
  );
}
