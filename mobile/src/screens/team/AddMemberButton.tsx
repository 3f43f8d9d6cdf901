import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { CreateForemanSheet } from './CreateForemanSheet';
import { InvitationSheet } from './InvitationSheet';

export function AddMemberButton({
  onCreated,
}: {
  onCreated: (memberId: string) => void;
}): ReactElement {
  const { t } = useTranslation('team');
  const guard = useWriteGuard();
  const [openSheet, setOpenSheet] = useState<'role' | 'foreman' | 'siteManager' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Button icon="plus" label={t('add.action')} onPress={guard(() => setOpenSheet('role'))} />
      {openSheet === 'role' && (
        <ActionSheet
          title={t('add.action')}
          items={[
            {
              label: t('add.foreman'),
              description: t('add.foremanHint'),
              icon: 'account-hard-hat-outline',
              onPress: () => setOpenSheet('foreman'),
            },
            {
              label: t('add.siteManager'),
              description: t('add.siteManagerHint'),
              icon: 'account-tie-outline',
              onPress: () => setOpenSheet('siteManager'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'foreman' && <CreateForemanSheet onCreated={onCreated} onClose={closeSheet} />}
      {openSheet === 'siteManager' && (
        <InvitationSheet onCreated={onCreated} onClose={closeSheet} />
      )}
    </>
  );
}
