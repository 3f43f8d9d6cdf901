import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePoint, reorderPoints } from '../../../api/checklists';
import type { Point } from '../../../api/types';
import {
  AdministrationNotice,
  Button,
  EmptyState,
  Header,
  Row,
  Screen,
  SectionHeader,
  type MenuItem,
} from '../../../components';
import { useAreaDetail } from '../../../hooks/properties/usePropertyQueries';
import { useServerOrder } from '../../../hooks/properties/useServerOrder';
import { useApiClient } from '../../../hooks/useApiClient';
import { useWriteGuard } from '../../../hooks/useWriteGuard';
import type { RootScreenProps } from '../../../navigation/types';
import type { AreaDetail } from '../../../storage/queries/areas';
import { spacing } from '../../../theme';
import { RecordScreen } from '../shared/RecordScreen';
import { SortableList } from '../shared/SortableList';
import { useDeletion } from '../shared/useDeletion';
import { AreaMenu } from './AreaMenu';
import { AreaPointSheet } from './AreaPointSheet';
import { AreaStatusCard } from './AreaStatusCard';
import { useApplyTemplate } from './useApplyTemplate';

export function AreaScreen({ route }: RootScreenProps<'Area'>): ReactElement {
  const { t } = useTranslation('properties');
  const query = useAreaDetail(route.params.areaId);
  return (
    <RecordScreen query={query} title={t('area.title')}>
      {(area) => <AreaContent key={area.id} area={area} />}
    </RecordScreen>
  );
}

function AreaContent({ area }: { area: AreaDetail }): ReactElement {
  const { t } = useTranslation(['properties', 'common']);
  const navigation = useNavigation();
  const client = useApiClient();
  const guard = useWriteGuard();
  const confirmDeletion = useDeletion();
  const { action: templateAction, sheet: templateSheet, isPending } = useApplyTemplate(area);
  const order = useServerOrder(area.points, (ids) => reorderPoints(client, area.id, ids));
  const [editor, setEditor] = useState<{ point?: Point } | null>(null);
  const hasPoints = area.points.length > 0;

  function getPointActions(point: Point): MenuItem[] {
    const deletion = {
      name: point.label,
      message: t('point.deleteMessage'),
      sendRequest: () => deletePoint(client, point.id),
    };
    return [
      {
        label: t('common:edit'),
        icon: 'pencil-outline',
        onPress: guard(() => setEditor({ point })),
      },
      {
        label: t('common:delete'),
        icon: 'trash-can-outline',
        destructive: true,
        onPress: guard(() => confirmDeletion(deletion)),
      },
    ];
  }

  const footer = (
    <Row gap={spacing.md}>
      <Button
        flex
        variant="outlined"
        icon="plus"
        label={t('point.addShort')}
        accessibilityLabel={t('point.add')}
        onPress={guard(() => setEditor({}))}
      />
      {hasPoints || area.isInProgress ? (
        <Button
          flex
          label={area.isInProgress ? t('area.continueInspection') : t('area.startInspection')}
          onPress={guard(() => navigation.navigate('Inspection', { areaId: area.id }))}
        />
      ) : (
        <Button flex {...templateAction} icon={undefined} loading={isPending} />
      )}
    </Row>
  );
  const listHeader = (
    <>
      <AdministrationNotice />
      {hasPoints ? (
        <>
          <AreaStatusCard area={area} />
          <SectionHeader
            title={t('area.checklist')}
            trailing={t('pointCount', { count: area.points.length })}
          />
        </>
      ) : (
        <EmptyState
          icon="playlist-plus"
          title={t('area.emptyTitle')}
          message={t('area.emptyMessage')}
        />
      )}
    </>
  );
  const menu = <AreaMenu area={area} templateAction={templateAction} />;

  return (
    <Screen
      header={<Header title={area.name} subtitle={area.propertyName} actions={menu} />}
      footer={footer}
    >
      <SortableList
        {...order}
        header={listHeader}
        getLabel={(point) => point.label}
        getActions={getPointActions}
      />
      {templateSheet}
      {editor && (
        <AreaPointSheet area={area} point={editor.point} onClose={() => setEditor(null)} />
      )}
    </Screen>
  );
}
