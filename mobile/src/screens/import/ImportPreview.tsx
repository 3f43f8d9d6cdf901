import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { importChecklist } from '../../api/checklists';
import {
  AdministrationNotice,
  Banner,
  Button,
  Column,
  List,
  QueryView,
  Row,
  Screen,
  StatTile,
  useToast,
} from '../../components';
import {
  getDistinctLabels,
  planImport,
  type ImportPlan,
} from '../../domain/checklistImport/importPlan';
import type { ParsedChecklist } from '../../domain/checklistImport/parseChecklist';
import { useWhileFocused } from '../../hooks/properties/useWhileFocused';
import { useApiClient } from '../../hooks/useApiClient';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useOnlineMutation } from '../../hooks/useOnlineMutation';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import { listExistingAreas } from '../../storage/queries/areas';
import { buildPreviewItems } from './previewItems';
import { PreviewRow } from './PreviewRow';

interface ImportPreviewProps {
  header: ReactNode;
  propertyId: string;
  checklist: ParsedChecklist;
}

export function ImportPreview({ header, propertyId, checklist }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation(['import', 'properties']);
  const navigation = useNavigation();
  const client = useApiClient();
  const guard = useWriteGuard();
  const runWhileFocused = useWhileFocused();
  const showToast = useToast();
  const {
    data: existingAreas,
    error,
    refetch,
  } = useLiveQuery(['existingAreas', propertyId], (reader) =>
    listExistingAreas(reader, propertyId),
  );
  const plan = useMemo(
    () => existingAreas && planImport(checklist, existingAreas),
    [checklist, existingAreas],
  );
  const areas = checklist.areas.map((area) => ({
    ...area,
    points: getDistinctLabels(area.points),
  }));
  const save = useOnlineMutation(() => importChecklist(client, propertyId, { areas }), {
    errorDisplay: 'inline',
    onSuccess: ({ createdPointCount }) => {
      showToast({ message: t('properties:pointsAdded', { count: createdPointCount }) });
      runWhileFocused(() => navigation.goBack());
    },
  });

  const footer = plan && (
    <>
      {save.errorMessage && <Banner tone="error" message={save.errorMessage} />}
      <Button
        label={
          plan.newPointCount > 0 ? t('confirm', { count: plan.newPointCount }) : t('nothingNew')
        }
        disabled={plan.newPointCount === 0}
        onPress={guard(() => save.run())}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={{ data: plan, error, refetch }}>
        {(loadedPlan) => (
          <List
            data={buildPreviewItems(checklist, loadedPlan)}
            getItemType={(item) => item.type}
            renderItem={({ item }) => <PreviewRow item={item} />}
            ListHeaderComponent={<Summary plan={loadedPlan} sheetNames={checklist.sheetNames} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Summary({ plan, sheetNames }: { plan: ImportPlan; sheetNames: string[] }): ReactElement {
  const { t } = useTranslation('import');
  const { areas, newPointCount, skippedRowCount } = plan;
  return (
    <Column>
      <AdministrationNotice />
      <Row>
        <StatTile value={areas.length} label={t('summary.areas', { count: areas.length })} />
        <StatTile
          value={newPointCount}
          label={t('summary.points', { count: newPointCount })}
          tone={newPointCount > 0 ? 'success' : 'neutral'}
        />
        <StatTile
          value={skippedRowCount}
          label={t('summary.skipped')}
          tone={skippedRowCount > 0 ? 'error' : 'neutral'}
        />
      </Row>
      {sheetNames.length > 1 && (
        <Banner message={t('summary.sheets', { names: sheetNames.join(', ') })} />
      )}
    </Column>
  );
}
