import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  EmptyState,
  getGroupPosition,
  GroupItem,
  Header,
  List,
  QueryView,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../components';
import { getBerlinDate } from '../../domain/calendar';
import { useOutboxSummary } from '../../hooks/useOutboxSummary';
import { useSyncEngine } from '../../hooks/useSyncEngine';
import { useSyncState } from '../../hooks/useSyncState';
import { useToday } from '../../hooks/useToday';
import { useFormat } from '../../i18n';
import type { OutboxSummary } from '../../sync/outboxSummary';
import { BrokenImageCard } from './BrokenImageCard';
import { RejectionCard } from './RejectionCard';
import { SyncBanners } from './SyncBanners';
import { WaitingRow } from './WaitingRow';

function useLastSyncText(): string {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const today = useToday();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  if (!lastSyncedAt) return t('lastSync.never');
  if (getBerlinDate(lastSyncedAt) === today) {
    return t('lastSync.today', { time: format.time(lastSyncedAt) });
  }
  return t('lastSync.earlier', { dateTime: format.dateTime(lastSyncedAt) });
}

/** The cards are not list items, because a recycled card would hand on its open sheet. */
function OutboxHeader({ summary }: { summary: OutboxSummary }): ReactElement {
  const { t } = useTranslation('sync');
  const { waiting, rejections, brokenImages } = summary;
  return (
    <>
      <Column>
        <SyncBanners isWaitingForActivation={summary.isWaitingForActivation} />
      </Column>
      {rejections.length + brokenImages.length > 0 && <SectionHeader title={t('attention')} />}
      <Column>
        {brokenImages.map((image) => (
          <BrokenImageCard key={image.key} image={image} />
        ))}
        {rejections.map((rejection) => (
          <RejectionCard key={rejection.changes[0]?.id} rejection={rejection} />
        ))}
      </Column>
      {waiting.length > 0 && <SectionHeader title={t('waiting')} />}
    </>
  );
}

function OutboxOverview({ summary }: { summary: OutboxSummary }): ReactElement {
  const { t } = useTranslation('sync');
  const { waiting, rejections } = summary;
  if (waiting.length + rejections.length === 0) {
    return (
      <ScrollContent>
        <SyncBanners isWaitingForActivation={summary.isWaitingForActivation} />
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </ScrollContent>
    );
  }
  return (
    <List
      data={waiting}
      keyExtractor={(group) => group.subjectId}
      ListHeaderComponent={<OutboxHeader summary={summary} />}
      renderItem={({ item, index }) => (
        <GroupItem position={getGroupPosition(index, waiting.length)}>
          <WaitingRow group={item} />
        </GroupItem>
      )}
    />
  );
}

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const { scheduler } = useSyncEngine();
  const query = useOutboxSummary();
  const isSyncing = useSyncState((state) => state.isSyncing);
  const isStalled = useSyncState((state) => !state.isOnline || state.error !== null);
  return (
    <Screen
      header={<Header title={t('title')} subtitle={useLastSyncText()} />}
      footer={
        <Button
          label={isStalled ? t('tryNow') : t('syncNow')}
          icon="sync"
          loading={isSyncing}
          onPress={() => scheduler.syncNow()}
        />
      }
    >
      <QueryView query={query}>{(summary) => <OutboxOverview summary={summary} />}</QueryView>
    </Screen>
  );
}
