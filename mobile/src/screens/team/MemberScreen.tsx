import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member, Property } from '../../api/types';
import {
  AdministrationNotice,
  Badge,
  Banner,
  Header,
  IconRow,
  ListGroup,
  MemberCard,
  Screen,
  ScrollContent,
} from '../../components';
import { useIsLocked } from '../../hooks/team/useIsLocked';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { useFormat } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { ActivationButton } from './ActivationButton';
import { RenewLinkRow, ResetPinRow } from './foremanRows';
import { ChangeRoleRow, RenameRow, ResendInvitationRow } from './memberRows';
import { MemberView } from './MemberView';
import { useAssignmentLabel } from './useAssignmentLabel';

interface MemberDetailsProps {
  member: Member;
  properties: Property[];
}

function LockBanner({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation('team');
  const format = useFormat();
  if (!useIsLocked(member)) return null;
  const message =
    member.lockedUntil && !member.pinResetRequired
      ? t('lockedUntil', { time: format.time(member.lockedUntil) })
      : t('lockedForGood');
  return <Banner tone="error" icon="lock-outline" title={t('status.locked')} message={message} />;
}

function MemberActions({ member, properties }: MemberDetailsProps): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const guard = useWriteGuard();
  const assignmentLabel = useAssignmentLabel(member, properties);
  const isForeman = member.role === 'foreman';
  const openProperties = guard(() =>
    navigation.navigate('MemberProperties', { memberId: member.id }),
  );
  return (
    <ListGroup>
      <IconRow
        icon="office-building-outline"
        title={t('properties.title')}
        subtitle={assignmentLabel}
        onPress={member.role === 'admin' ? undefined : openProperties}
      />
      {isForeman && <RenewLinkRow member={member} />}
      {isForeman && <ResetPinRow member={member} />}
      <RenameRow member={member} />
      {!isForeman && <ResendInvitationRow member={member} />}
      {!isForeman && <ChangeRoleRow member={member} />}
    </ListGroup>
  );
}

function MemberDetails({ member, properties }: MemberDetailsProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  return (
    <Screen header={<Header title={t(`common:role.${member.role}`)} />}>
      <ScrollContent>
        <AdministrationNotice />
        <MemberCard name={member.name} details={[member.email ?? t('signsInWithLink')]}>
          {!member.active && (
            <Badge tone="neutral" icon="account-off-outline" label={t('status.inactive')} />
          )}
        </MemberCard>
        {member.active && <LockBanner member={member} />}
        {member.active && <MemberActions member={member} properties={properties} />}
        <ActivationButton member={member} />
      </ScrollContent>
    </Screen>
  );
}

export function MemberScreen({ route }: RootScreenProps<'Member'>): ReactElement {
  return (
    <MemberView memberId={route.params.memberId}>
      {(member, team) => <MemberDetails member={member} properties={team.properties} />}
    </MemberView>
  );
}
