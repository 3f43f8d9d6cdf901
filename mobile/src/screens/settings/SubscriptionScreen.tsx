import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  Header,
  IconRow,
  ListGroup,
  Screen,
  ScrollContent,
} from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { useMember } from '../../hooks/useMember';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useFormat } from '../../i18n';
import { SubscribeAction } from './SubscribeAction';
import { useTrialLabel } from './useTrialLabel';

const statusAppearances = {
  trial: { icon: 'timer-sand', tone: 'primary' },
  expired: { icon: 'lock-outline', tone: 'warning' },
  active: { icon: 'check-decagram-outline', tone: 'success' },
} as const;

export function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const syncNow = useSyncNow();
  const { status, trialEndsAt } = useCompany();
  const isAdmin = useMember().role === 'admin';
  const trialLabel = useTrialLabel();
  const needsSubscription = status !== 'active';
  return (
    <Screen
      header={<Header title={t('subscription.title')} />}
      footer={needsSubscription && isAdmin && <SubscribeAction />}
    >
      <ScrollContent onRefresh={syncNow}>
        <EmptyState
          {...statusAppearances[status]}
          title={trialLabel}
          message={t(`subscription.message.${status}`, { date: format.date(trialEndsAt) })}
        />
        {needsSubscription && !isAdmin && <Banner message={t('subscription.askAdmin')} />}
        <ListGroup>
          <IconRow icon="clipboard-check-outline" title={t('subscription.inspections')} />
          <IconRow icon="camera-outline" title={t('subscription.tasks')} />
          <IconRow icon="file-chart-outline" title={t('subscription.reports')} />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
