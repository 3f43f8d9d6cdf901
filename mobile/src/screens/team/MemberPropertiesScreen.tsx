import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { assignProperties } from '../../api/members';
import type { Member, Property } from '../../api/types';
import {
  Button,
  EmptyState,
  getGroupPosition,
  GroupItem,
  Header,
  List,
  matchesSearch,
  OptionRow,
  Screen,
  SearchField,
  Text,
  useLeaveGuard,
} from '../../components';
import { isAssigned } from '../../domain/assignments';
import type { Team } from '../../hooks/team/useTeam';
import { useApiClient } from '../../hooks/useApiClient';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { MemberView } from './MemberView';

interface AssignmentFormProps {
  member: Member;
  team: Team;
}

interface AssignmentListProps extends AssignmentFormProps {
  search: string;
  isSelected: (property: Property) => boolean;
  onToggle: (property: Property) => void;
}

function AssignmentList({
  member,
  team,
  search,
  isSelected,
  onToggle,
}: AssignmentListProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const isForeman = member.role === 'foreman';
  const matches = team.properties.filter(({ name, addressText }) =>
    matchesSearch(search, name, addressText),
  );

  function getSubtitle({ defaultForemanId, addressText }: Property): string {
    const foreman = team.members.find(({ id }) => id === defaultForemanId);
    const hasOtherForeman = isForeman && foreman && foreman.id !== member.id;
    return hasOtherForeman ? t('properties.currentForeman', { name: foreman.name }) : addressText;
  }

  return (
    <List
      data={matches}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <Text variant="secondary" style={styles.hint}>
          {isForeman ? t('properties.foremanHint') : t('properties.siteManagerHint')}
        </Text>
      }
      ListEmptyComponent={
        <EmptyState
          icon="office-building-outline"
          title={search ? t('common:noResults') : t('properties.none')}
        />
      }
      renderItem={({ item: property, index }) => (
        <GroupItem position={getGroupPosition(index, matches.length)}>
          <OptionRow
            multiple
            title={property.name}
            subtitle={getSubtitle(property)}
            selected={isSelected(property)}
            onPress={() => onToggle(property)}
          />
        </GroupItem>
      )}
    />
  );
}

function AssignmentForm({ member, team }: AssignmentFormProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const client = useApiClient();
  const [search, setSearch] = useState('');
  // Holds only the user's own choices, so that a pull can still update the other rows.
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isSelected = (property: Property): boolean =>
    choices[property.id] ?? isAssigned(member, property);
  const selectedIds = team.properties.filter(isSelected).map(({ id }) => id);
  const { allowLeave } = useLeaveGuard(
    team.properties.some((property) => isSelected(property) !== isAssigned(member, property)),
  );
  const save = useOnlineMutation(() => assignProperties(client, member.id, selectedIds), {
    onSuccess: () => {
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const header = (
    <Header title={t('properties.title')} subtitle={member.name}>
      <SearchField value={search} placeholder={t('properties.search')} onChangeText={setSearch} />
    </Header>
  );
  return (
    <Screen header={header} footer={<Button label={t('common:save')} onPress={save.run} />}>
      <AssignmentList
        member={member}
        team={team}
        search={search}
        isSelected={isSelected}
        onToggle={(property) => setChoices({ ...choices, [property.id]: !isSelected(property) })}
      />
    </Screen>
  );
}

export function MemberPropertiesScreen({
  route,
}: RootScreenProps<'MemberProperties'>): ReactElement {
  return (
    <MemberView memberId={route.params.memberId}>
      {(member, team) => <AssignmentForm member={member} team={team} />}
    </MemberView>
  );
}

const styles = StyleSheet.create({ hint: { paddingBottom: spacing.md } });
