import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Header,
  ListGroup,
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

function OutboxOverview({ summary }: { summary: OutboxSummary }): ReactElement {
  const { t } = useTranslation('sync');
  const { waiting, rejections, brokenImages } = summary;
  const needsAttention = rejections.length > 0 || brokenImages.length > 0;
  return (
    <ScrollContent>
      <SyncBanners isWaitingForActivation={summary.isWaitingForActivation} />
      {needsAttention && <SectionHeader title={t('attention')} />}
      {brokenImages.map((image) => (
        <BrokenImageCard key={image.key} image={image} />
      ))}
      {rejections.map((rejection) => (
        <RejectionCard key={rejection.changes[0]?.id} rejection={rejection} />
      ))}
      {waiting.length > 0 && (
        <>
          <SectionHeader title={t('waiting')} />
          <ListGroup>
            {waiting.map((group) => (
              <WaitingRow key={group.subjectId} group={group} />
            ))}
          </ListGroup>
        </>
      )}
      {!needsAttention && waiting.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
    </ScrollContent>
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
