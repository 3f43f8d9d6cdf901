import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection, RatingResult } from '../../api/types';
import {
  Column,
  getGroupPosition,
  GroupItem,
  List,
  SectionHeader,
  type GroupPosition,
} from '../../components';
import type { InspectionResult } from '../../domain/inspection';
import { PendingNotice } from './PendingNotice';
import { ResultRow, type RatedPoint } from './ResultRow';
import { ResultSummary } from './ResultSummary';
import { SignatureCard } from './SignatureCard';

type Item =
  | { type: 'heading'; key: RatingResult; count: number }
  | { type: 'point'; key: string; point: RatedPoint; position: GroupPosition };

/** Lists the deficient points and then the satisfactory ones, each in checklist order. */
function createItems({ inspection, ratings, tasks }: InspectionResult): Item[] {
  const points = inspection.checklist.flatMap(({ pointId, label }) => {
    const rating = ratings.find((other) => other.pointId === pointId);
    return rating ? { label, rating, task: tasks.find((task) => task.pointId === pointId) } : [];
  });
  return (['deficient', 'ok'] as const).flatMap((result): Item[] => {
    const group = points.filter(({ rating }) => rating.result === result);
    if (group.length === 0) return [];
    const rows = group.map((point, index): Item => {
      const position = getGroupPosition(index, group.length);
      return { type: 'point', key: point.rating.pointId, point, position };
    });
    return [{ type: 'heading', key: result, count: group.length }, ...rows];
  });
}

function SignatureSection({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation('inspection');
  const { managerSignatureKey, inspectorName, contactSignatureKey, contactName } = inspection;
  return (
    <>
      <SectionHeader title={t('detail.signatures')} />
      <Column>
        {managerSignatureKey && (
          <SignatureCard
            mediaKey={managerSignatureKey}
            name={inspectorName}
            caption={t('detail.inspector')}
          />
        )}
        {contactSignatureKey && (
          <SignatureCard
            mediaKey={contactSignatureKey}
            name={contactName ?? ''}
            caption={t('signature.contact')}
          />
        )}
      </Column>
    </>
  );
}

export function ResultList({ result }: { result: InspectionResult }): ReactElement {
  const { t } = useTranslation('inspection');
  return (
    <List
      data={createItems(result)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <SectionHeader title={t(`result.${item.key}`)} trailing={String(item.count)} />
        ) : (
          <GroupItem position={item.position}>
            <ResultRow {...item.point} />
          </GroupItem>
        )
      }
      ListHeaderComponent={
        <ResultSummary result={result}>
          {result.inspection.isPending && <PendingNotice />}
        </ResultSummary>
      }
      ListFooterComponent={<SignatureSection inspection={result.inspection} />}
    />
  );
}
