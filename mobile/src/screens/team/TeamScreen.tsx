import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Member } from '../../api/types';
import {
  AdministrationNotice,
  Column,
  EmptyState,
  GroupItem,
  groupRows,
  Header,
  List,
  matchesSearch,
  NoMatches,
  QueryView,
  Screen,
  SearchField,
  SectionHeader,
} from '../../components';
import { useTeam, type Team } from '../../hooks/team/useTeam';
import { useSyncNow } from '../../hooks/useSyncNow';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AddMemberButton } from './AddMemberButton';
import { MemberRow } from './MemberRow';

const SEARCH_THRESHOLD = 8;
const SECTIONS = ['admin', 'siteManager', 'foreman', 'inactive'] as const;

function getSection(member: Member): (typeof SECTIONS)[number] {
  return member.active ? member.role : 'inactive';
}

interface MemberListProps {
  team: Team;
  search: string;
  onClearSearch: () => void;
  onOpen: (memberId: string) => void;
}

function MemberList({ team, search, onClearSearch, onOpen }: MemberListProps): ReactElement {
  const { t } = useTranslation('team');
  const syncNow = useSyncNow();
  const matches = team.members
    .filter(({ name, email }) => matchesSearch(search, name, email))
    .sort(
      (left, right) => SECTIONS.indexOf(getSection(left)) - SECTIONS.indexOf(getSection(right)),
    );
  const invitation = (
    <EmptyState
      icon="account-group-outline"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
  return (
    <List
      data={groupRows(matches, getSection)}
      keyExtractor={({ item }) => item.id}
      startsWithHeading
      ListHeaderComponent={
        // The gap after the empty view exists only while the notice is shown.
        <Column gap={spacing.lg}>
          <View />
          <AdministrationNotice />
        </Column>
      }
      onRefresh={syncNow}
      ListEmptyComponent={<NoMatches onClear={onClearSearch} />}
      ListFooterComponent={team.members.length === 1 ? invitation : null}
      renderItem={({ item: { item: member, ...row } }) => (
        <>
          {row.isFirst && <SectionHeader title={t(`section.${row.group}`)} />}
          <GroupItem position={row.position}>
            <MemberRow
              member={member}
              properties={team.properties}
              onPress={() => onOpen(member.id)}
            />
          </GroupItem>
        </>
      )}
    />
  );
}

export function TeamScreen({ navigation }: RootScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation('team');
  const query = useTeam();
  const [search, setSearch] = useState('');
  const isSearchable = (query.data?.members.length ?? 0) > SEARCH_THRESHOLD || search !== '';
  const openMember = (memberId: string): void => navigation.navigate('Member', { memberId });
  const header = (
    <Header title={t('title')}>
      {isSearchable && (
        <SearchField value={search} placeholder={t('search')} onChangeText={setSearch} />
      )}
    </Header>
  );
  return (
    <Screen header={header} footer={<AddMemberButton onCreated={openMember} />}>
      <QueryView query={query}>
        {(team) => (
          <MemberList
            team={team}
            search={search}
            onClearSearch={() => setSearch('')}
            onOpen={openMember}
          />
        )}
      </QueryView>
    </Screen>
  );
}
