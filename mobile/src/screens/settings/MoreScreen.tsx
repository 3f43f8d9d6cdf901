import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconRow,
  ListGroup,
  MemberCard,
  Screen,
  ScrollContent,
  TabHeader,
  TrialBanner,
} from '../../components';
import { useCompany } from '../../hooks/useCompany';
import { useMember } from '../../hooks/useMember';
import { useTrial } from '../../hooks/useTrial';
import type { TabScreenProps } from '../../navigation/types';
import { SyncStatusRow } from './SyncStatusRow';
import { useTrialLabel } from './useTrialLabel';

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const member = useMember();
  const company = useCompany();
  const { status } = useTrial();
  const trialLabel = useTrialLabel();
  const isAdmin = member.role === 'admin';
  return (
    <Screen header={<TabHeader title={t('common:tabs.more')} />}>
      <ScrollContent>
        {status === 'expired' && <TrialBanner />}
        <MemberCard name={member.name} details={[t(`common:role.${member.role}`), company.name]} />
        <ListGroup>
          <IconRow
            icon="chart-line"
            title={t('more.insights')}
            subtitle={t('more.insightsHint')}
            onPress={() => navigation.navigate('Insights')}
          />
          {isAdmin && (
            <IconRow
              icon="account-group-outline"
              title={t('more.team')}
              subtitle={t('more.teamHint')}
              onPress={() => navigation.navigate('Team')}
            />
          )}
          {isAdmin && (
            <IconRow
              icon="format-list-checks"
              title={t('more.templates')}
              subtitle={t('more.templatesHint')}
              onPress={() => navigation.navigate('Templates')}
            />
          )}
        </ListGroup>
        <ListGroup>
          <IconRow
            icon="cog-outline"
            title={t('title')}
            subtitle={t('more.settingsHint')}
            onPress={() => navigation.navigate('Settings')}
          />
          <SyncStatusRow />
          {isAdmin && (
            <IconRow
              icon="credit-card-outline"
              title={t('subscription.title')}
              subtitle={trialLabel}
              onPress={() => navigation.navigate('Subscription')}
            />
          )}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
