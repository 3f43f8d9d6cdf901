import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '../../api/types';
import {
  AreaKindIcon,
  Button,
  getGroupPosition,
  GroupItem,
  Header,
  IconRow,
  List,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  SectionHeader,
} from '../../components';
import { useBuiltInTemplates, useOwnTemplates } from '../../hooks/properties/useTemplates';
import { useMember } from '../../hooks/useMember';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { RootScreenProps } from '../../navigation/types';

export function TemplatesScreen({ navigation }: RootScreenProps<'Templates'>): ReactElement {
  const { t } = useTranslation(['templates', 'properties']);
  const query = useOwnTemplates();
  const builtInTemplates = useBuiltInTemplates();
  const guard = useWriteGuard();
  const isAdmin = useMember().role === 'admin';

  function renderRow({ id, name, kind, items }: Template): ReactElement {
    return (
      <ListRow
        key={id}
        title={name}
        subtitle={t('properties:pointCount', { count: items.length })}
        leading={<AreaKindIcon kind={kind} />}
        onPress={() => navigation.navigate('Template', { templateId: id })}
      />
    );
  }

  const footer = isAdmin && (
    <Button
      icon="plus"
      label={t('new')}
      onPress={guard(() => navigation.navigate('NewTemplate', {}))}
    />
  );
  const builtInSection = (
    <>
      <SectionHeader title={t('builtIn')} />
      <ListGroup>{builtInTemplates.map(renderRow)}</ListGroup>
    </>
  );
  return (
    <Screen header={<Header title={t('title')} />} footer={footer}>
      <QueryView query={query}>
        {(templates) => (
          <List
            startsWithHeading
            data={templates}
            keyExtractor={(template) => template.id}
            renderItem={({ item, index }) => (
              <GroupItem position={getGroupPosition(index, templates.length)}>
                {renderRow(item)}
              </GroupItem>
            )}
            ListHeaderComponent={<SectionHeader title={t('own')} />}
            ListEmptyComponent={
              <ListGroup>
                <IconRow
                  icon="playlist-edit"
                  title={t('empty.title')}
                  subtitle={isAdmin ? t('empty.adminHint') : t('empty.siteManagerHint')}
                />
              </ListGroup>
            }
            ListFooterComponent={builtInSection}
          />
        )}
      </QueryView>
    </Screen>
  );
}
