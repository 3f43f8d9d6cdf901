import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Template } from '../../api/types';
import { Button, getGroupPosition, GroupItem, Header, List, Screen } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { NumberedLabel } from '../properties/shared/NumberedLabel';

interface TemplateViewerProps {
  template: Template;
  isCopyable: boolean;
}

export function TemplateViewer({ template, isCopyable }: TemplateViewerProps): ReactElement {
  const { t } = useTranslation(['templates', 'properties']);
  const navigation = useNavigation();
  const guard = useWriteGuard();
  const { id, name, items } = template;
  const openCopy = () => navigation.dispatch(StackActions.replace('NewTemplate', { sourceId: id }));
  return (
    <Screen
      header={
        <Header title={name} subtitle={t('properties:pointCount', { count: items.length })} />
      }
      footer={
        isCopyable && (
          <Button icon="content-copy" label={t('customize')} onPress={guard(openCopy)} />
        )
      }
    >
      <List
        data={items}
        renderItem={({ item, index }) => (
          <GroupItem position={getGroupPosition(index, items.length)}>
            <NumberedLabel number={index + 1} label={item} />
          </GroupItem>
        )}
      />
    </Screen>
  );
}
