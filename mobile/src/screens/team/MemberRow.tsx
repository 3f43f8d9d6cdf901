import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member, Property } from '../../api/types';
import { Avatar, Badge, ListRow } from '../../components';
import { useIsLocked } from '../../hooks/team/useIsLocked';
import { useMember } from '../../hooks/useMember';
import { spacing } from '../../theme';
import { useAssignmentLabel } from './useAssignmentLabel';

interface MemberRowProps {
  member: Member;
  properties: Property[];
  onPress: () => void;
}

export function MemberRow({ member, properties, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const isSelf = useMember().id === member.id;
  const isLocked = useIsLocked(member) && member.active;
  const assignmentLabel = useAssignmentLabel(member, properties);
  return (
    <ListRow
      title={isSelf ? t('you', { name: member.name }) : member.name}
      subtitle={member.active ? assignmentLabel : t(`common:role.${member.role}`)}
      leading={<Avatar name={member.name} tone={member.active ? 'primary' : 'neutral'} />}
      onPress={onPress}
    >
      {isLocked && (
        <View style={styles.badge}>
          <Badge tone="error" icon="lock-outline" label={t('status.locked')} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ badge: { paddingTop: spacing.xs } });
