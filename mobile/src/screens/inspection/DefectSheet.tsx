import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Area } from '../../api/types';
import {
  Badge,
  Banner,
  Button,
  Icon,
  Row,
  Sheet,
  Skeleton,
  Text,
  TextField,
  useConfirmDiscard,
} from '../../components';
import { CaptureProblemBanner, MarkEditor, PhotoGrid } from '../../components/photos';
import { toDefectDraft } from '../../domain/inspection';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { hasEvidence, toPhotos, type PhotoDraft } from '../../domain/photos';
import { useDueDatePreview } from '../../hooks/inspection/useDueDatePreview';
import { useRatePoint } from '../../hooks/inspection/useRatePoint';
import { usePhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { useFormat } from '../../i18n';
import { getDefectDraftKey } from '../../storage/drafts';
import type { ChecklistEntry } from '../../storage/queries/inspection';
import { NoteChips } from './NoteChips';

/** Close to the form's height, so that the sheet does not jump once the draft has been read. */
const SKELETON_HEIGHT = 380;

interface DefectSheetProps {
  area: Area;
  entry: ChecklistEntry;
  /** Says why the sheet opened, when the user did not ask for it. */
  notice?: string;
  onClose: () => void;
}

function DueDatePreview(): ReactElement {
  const { t } = useTranslation('inspection');
  const format = useFormat();
  const dueDate = useDueDatePreview();
  return (
    <Row>
      <Icon name="calendar-clock-outline" size={20} color="textSecondary" />
      <Text variant="secondary">
        {dueDate && t('defect.duePreview', { date: format.longWeekdayDate(dueDate) })}
      </Text>
    </Row>
  );
}

function DefectForm({ area, entry, onClose }: DefectSheetProps): ReactElement {
  const { pointId, rating } = entry;
  const { t } = useTranslation('inspection');
  const ratePoint = useRatePoint(area.id);
  const confirmDiscard = useConfirmDiscard();
  const editor = usePhotoDraft(getDefectDraftKey(pointId), {
    initial: rating ? toDefectDraft(rating) : undefined,
    returnTo: { name: 'Inspection', params: { areaId: area.id, defectPointId: pointId } },
  });
  const [markedPhotoKey, setMarkedPhotoKey] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<'evidence' | 'storage' | null>(null);

  async function save(draft: PhotoDraft): Promise<void> {
    if (!hasEvidence(draft)) return setSaveError('evidence');
    const { note, photoKeys, photoMarks } = draft;
    if (await ratePoint({ pointId, result: 'deficient', note, photoKeys, photoMarks })) onClose();
    else setSaveError('storage');
  }

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await editor.discard();
    onClose();
  }

  const { draft } = editor;
  if (!draft) return <Skeleton height={SKELETON_HEIGHT} />;
  const photos = toPhotos(draft.photoKeys, draft.photoMarks);
  const markedPhoto = photos.find(({ key }) => key === markedPhotoKey);
  const isEvidenceMissing = saveError === 'evidence' && !hasEvidence(draft);

  return (
    <>
      <PhotoGrid
        photos={photos}
        isAdding={editor.isCapturing}
        onAdd={editor.takePhoto}
        onRemove={editor.removePhoto}
        onEdit={setMarkedPhotoKey}
      />
      <CaptureProblemBanner editor={editor} />
      <NoteChips
        note={draft.note}
        recentNotes={entry.recentNotes}
        areaKind={area.kind}
        onChange={editor.setNote}
      />
      <TextField
        multiline
        hideLabel
        label={t('defect.note')}
        placeholder={t('defect.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        error={isEvidenceMissing ? t('defect.evidenceRequired') : undefined}
        value={draft.note}
        onChangeText={editor.setNote}
      />
      <DueDatePreview />
      {saveError === 'storage' && <Banner tone="error" message={t('saveFailed')} />}
      <Row>
        {editor.hasDraft && (
          <Button
            variant="outlined"
            label={t('defect.discardDraft')}
            disabled={editor.isCapturing}
            onPress={discardDraft}
          />
        )}
        <Button
          flex
          label={t('defect.save')}
          loading={editor.isCapturing}
          onPress={() => save(draft)}
        />
      </Row>
      {markedPhoto && (
        <MarkEditor
          photo={markedPhoto}
          onChange={(marks) => editor.setMarks(markedPhoto.key, marks)}
          onClose={() => setMarkedPhotoKey(null)}
        />
      )}
    </>
  );
}

/** Closing the sheet keeps the draft, so it needs no confirmation. */
export function DefectSheet(props: DefectSheetProps): ReactElement {
  const { t } = useTranslation('inspection');
  return (
    <Sheet
      title={props.entry.label}
      header={<Badge icon="close" tone="error" label={t('result.deficient')} />}
      onClose={props.onClose}
    >
      {props.notice ? <Banner tone="warning" message={props.notice} /> : null}
      <DefectForm {...props} />
    </Sheet>
  );
}
