import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useWriteGuard } from '../../hooks/useWriteGuard';
import type { AreaChecklist, ChecklistEntry } from '../../storage/queries/inspection';

interface FinishButtonProps {
  checklist: AreaChecklist;
  onShowUnrated: (entry: ChecklistEntry) => void;
  onOpenDraft: (entry: ChecklistEntry) => void;
}

/** Leads to the first unrated point, then to the first unsaved draft, and then to the signature. */
export function FinishButton({
  checklist,
  onShowUnrated,
  onOpenDraft,
}: FinishButtonProps): ReactElement {
  const { inspection, entries } = checklist;
  const { t } = useTranslation('inspection');
  const navigation = useNavigation();
  const guard = useWriteGuard();
  const unratedEntries = entries.filter(({ rating }) => !rating);
  const [firstUnrated] = unratedEntries;

  function finish(): void {
    const entryWithDraft = entries.find(({ hasDraft }) => hasDraft);
    if (entryWithDraft) {
      onOpenDraft(entryWithDraft);
    } else if (inspection) {
      navigation.navigate('Signature', { inspectionId: inspection.id });
    }
  }

  if (!firstUnrated) return <Button icon="draw" label={t('finish')} onPress={guard(finish)} />;
  return (
    <Button
      variant="muted"
      label={t('remaining', { count: unratedEntries.length })}
      onPress={() => onShowUnrated(firstUnrated)}
    />
  );
}
