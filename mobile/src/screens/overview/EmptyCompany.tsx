import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconRow, ListGroup, ScrollContent } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { StatusBanners } from './StatusBanners';

const NEXT_STEPS = [
  { name: 'areas', icon: 'format-list-checks' },
  { name: 'foreman', icon: 'account-hard-hat-outline' },
  { name: 'client', icon: 'email-outline' },
] as const;

function FirstPropertyPrompt(): ReactElement {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  return (
    <>
      <EmptyState
        icon="office-building-plus-outline"
        title={t('setup.title')}
        message={t('setup.message')}
        action={{
          label: t('setup.action'),
          icon: 'plus',
          onPress: guardWrite(() => navigation.navigate('NewProperty')),
        }}
      />
      <ListGroup>
        {NEXT_STEPS.map(({ name, icon }) => (
          <IconRow
            key={name}
            title={t(`setup.${name}.title`)}
            subtitle={t(`setup.${name}.hint`)}
            icon={icon}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** The overview of a member who manages no property yet. */
export function EmptyCompany(): ReactElement {
  const { t } = useTranslation('overview');
  const syncNow = useSyncNow();
  const isAdmin = useMember().role === 'admin';
  return (
    <ScrollContent onRefresh={syncNow}>
      <StatusBanners />
      {isAdmin ? (
        <FirstPropertyPrompt />
      ) : (
        <EmptyState
          icon="office-building-outline"
          title={t('unassigned.title')}
          message={t('unassigned.message')}
          action={{ label: t('unassigned.action'), icon: 'refresh', onPress: syncNow }}
        />
      )}
    </ScrollContent>
  );
}
