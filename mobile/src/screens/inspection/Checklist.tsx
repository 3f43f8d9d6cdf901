import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, getGroupPosition, Header, List, Screen, useToast } from '../../components';
import { useRateOk } from '../../hooks/inspection/useRateOk';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMember } from '../../hooks/useMember';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { AreaChecklist, ChecklistEntry } from '../../storage/queries/inspection';
import { TrialBanner } from '../settings/TrialBanner';
import { ChecklistRow } from './ChecklistRow';
import { DefectSheet } from './DefectSheet';
import { InspectionMenu } from './InspectionMenu';
import { InspectionProgress } from './InspectionProgress';
import { PreviousDefectViewer } from './PreviousDefectViewer';

/** Leaves the preceding row visible above the row that is scrolled to. */
const SCROLL_VIEW_POSITION = 0.25;

interface ChecklistProps {
  checklist: AreaChecklist;
  /** The point whose defect sheet is open at first. */
  initialDefectPointId?: string;
}

export function Checklist({ checklist, initialDefectPointId }: ChecklistProps): ReactElement {
  const { area, inspection, entries } = checklist;
  const { t } = useTranslation('inspection');
  const navigation = useNavigation();
  const member = useMember();
  const isReadOnly = useIsReadOnly();
  const guard = useWriteGuard();
  const showToast = useToast();
  const rateOk = useRateOk(area.id);
  const listRef = useRef<FlashListRef<ChecklistEntry>>(null);
  const [defectPointId, setDefectPointId] = useState(initialDefectPointId);
  const [viewedEntry, setViewedEntry] = useState<ChecklistEntry | null>(null);
  const [highlightedPointId, setHighlightedPointId] = useState<string>();

  const defectEntry = entries.find(({ pointId }) => pointId === defectPointId);
  const unratedCount = entries.filter(({ rating }) => !rating).length;

  const openSubscription = useCallback(() => navigation.navigate('Subscription'), [navigation]);
  const openDefect = useCallback((entry: ChecklistEntry) => setDefectPointId(entry.pointId), []);

  const renderItem: ListRenderItem<ChecklistEntry> = ({ item, index }) => (
    <ChecklistRow
      entry={item}
      position={getGroupPosition(index, entries.length)}
      isHighlighted={item.pointId === highlightedPointId && !item.rating}
      onRateOk={isReadOnly ? openSubscription : rateOk}
      onOpenDefect={isReadOnly ? openSubscription : openDefect}
      onOpenPreviousDefect={setViewedEntry}
    />
  );

  function showFirstUnrated(): void {
    const index = entries.findIndex(({ rating }) => !rating);
    setHighlightedPointId(entries[index]?.pointId);
    void listRef.current?.scrollToIndex({
      index,
      animated: true,
      viewPosition: SCROLL_VIEW_POSITION,
    });
  }

  function finish(): void {
    const entryWithDraft = entries.find(({ hasDraft }) => hasDraft);
    if (entryWithDraft) {
      openDefect(entryWithDraft);
      showToast({ message: t('defect.finishDraftFirst') });
    } else if (inspection) {
      navigation.navigate('Signature', { inspectionId: inspection.id });
    }
  }

  const subtitle =
    inspection && inspection.inspectorId !== member.id
      ? t('startedBy', { propertyName: area.propertyName, name: inspection.inspectorName })
      : area.propertyName;
  const header = (
    <Header
      title={area.name}
      subtitle={subtitle}
      actions={<InspectionMenu checklist={checklist} />}
    >
      <InspectionProgress checklist={checklist} />
    </Header>
  );
  const footer =
    unratedCount > 0 ? (
      <Button
        variant="muted"
        label={t('remaining', { count: unratedCount })}
        onPress={showFirstUnrated}
      />
    ) : (
      <Button icon="draw" label={t('finish')} onPress={guard(finish)} />
    );

  return (
    <Screen header={header} footer={footer}>
      <List
        ref={listRef}
        data={entries}
        keyExtractor={({ pointId }) => pointId}
        renderItem={renderItem}
        ListHeaderComponent={isReadOnly ? <TrialBanner /> : null}
      />
      {defectEntry && (
        <DefectSheet
          key={defectEntry.pointId}
          area={area}
          entry={defectEntry}
          onClose={() => setDefectPointId(undefined)}
        />
      )}
      {viewedEntry?.previousDefect && (
        <PreviousDefectViewer
          label={viewedEntry.label}
          defect={viewedEntry.previousDefect}
          onClose={() => setViewedEntry(null)}
        />
      )}
    </Screen>
  );
}
