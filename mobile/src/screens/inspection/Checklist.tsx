import { useNavigation } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getGroupPosition, Header, List, Screen, TrialBanner } from '../../components';
import { useRateOk } from '../../hooks/inspection/useRateOk';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMember } from '../../hooks/useMember';
import type { AreaChecklist, ChecklistEntry } from '../../storage/queries/inspection';
import { spacing } from '../../theme';
import { ChecklistRow } from './ChecklistRow';
import { DefectSheet } from './DefectSheet';
import { FinishButton } from './FinishButton';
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
  const rateOk = useRateOk(area.id);
  const listRef = useRef<FlashListRef<ChecklistEntry>>(null);
  const [defectPointId, setDefectPointId] = useState(initialDefectPointId);
  const [isFinishing, setIsFinishing] = useState(false);
  const [viewedEntry, setViewedEntry] = useState<ChecklistEntry | null>(null);
  const [highlightedPointId, setHighlightedPointId] = useState<string>();

  const defectEntry = entries.find(({ pointId }) => pointId === defectPointId);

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

  function scrollToEntry(entry: ChecklistEntry): void {
    const index = entries.indexOf(entry);
    setHighlightedPointId(entry.pointId);
    void listRef.current?.scrollToIndex({
      index,
      animated: true,
      viewPosition: SCROLL_VIEW_POSITION,
    });
  }

  function openBlockingDraft(entry: ChecklistEntry): void {
    setIsFinishing(true);
    openDefect(entry);
  }

  function closeDefect(): void {
    setIsFinishing(false);
    setDefectPointId(undefined);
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
  const footer = (
    <FinishButton
      checklist={checklist}
      onShowUnrated={scrollToEntry}
      onOpenDraft={openBlockingDraft}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <List
        ref={listRef}
        data={entries}
        keyExtractor={({ pointId }) => pointId}
        renderItem={renderItem}
        ListHeaderComponent={isReadOnly ? <TrialBanner /> : null}
        ListHeaderComponentStyle={isReadOnly ? { paddingBottom: spacing.md } : undefined}
      />
      {defectEntry && (
        <DefectSheet
          key={defectEntry.pointId}
          area={area}
          entry={defectEntry}
          notice={isFinishing ? t('defect.finishDraftFirst') : undefined}
          onClose={closeDefect}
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
