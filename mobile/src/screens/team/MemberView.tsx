import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { EmptyState, Header, QueryView, Screen, ScrollContent } from '../../components';
import { useTeam, type Team } from '../../hooks/team/useTeam';

interface MemberViewProps {
  memberId: string;
  /** Renders the whole screen once the member has loaded. */
  children: (member: Member, team: Team) => ReactElement;
}

export function MemberView({ memberId, children }: MemberViewProps): ReactElement {
  const { t } = useTranslation('team');
  const query = useTeam();
  const member = query.data?.members.find(({ id }) => id === memberId);
  if (query.data && member) return children(member, query.data);
  return (
    <Screen header={<Header title={t('title')} />}>
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="account-off-outline"
              title={t('missing.title')}
              message={t('missing.message')}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
