import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { Banner, Button, ErrorBanner, Sheet, Text, TextField } from '../../components';
import { CaptureProblemBanner, PhotoGrid } from '../../components/photos';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { toPhotos, type PhotoDraft } from '../../domain/photos';
import type { PhotoDraftEditor } from '../../hooks/photos/usePhotoDraft';
import { useCommands } from '../../hooks/useCommands';

interface ReportDoneSheetProps {
  task: Task;
  draft: PhotoDraft;
  editor: PhotoDraftEditor;
  onReported: () => void;
  /** Closing keeps the draft. */
  onClose: () => void;
}

export function ReportDoneSheet(props: ReportDoneSheetProps): ReactElement {
  const { task, draft, editor } = props;
  const { t } = useTranslation('tasks');
  const commands = useCommands();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);
  const hasPhoto = draft.photoKeys.length > 0;

  async function submitReport(): Promise<void> {
    setWasSubmitted(true);
    if (!hasPhoto) return;
    try {
      const note = draft.note.trim() || null;
      await commands.reportTaskDone(task, { photoKeys: draft.photoKeys, note });
      props.onReported();
    } catch (error) {
      setSaveError(error);
    }
  }

  const submitButton = (
    <Button
      label={t('report.submit')}
      icon="send-outline"
      variant={hasPhoto ? 'filled' : 'muted'}
      disabled={editor.isCapturing}
      onPress={submitReport}
    />
  );
  return (
    <Sheet title={t('report.title')} footer={submitButton} onClose={props.onClose}>
      <Text color="textSecondary">{t('report.hint')}</Text>
      <PhotoGrid
        photos={toPhotos(draft.photoKeys)}
        title={task.pointLabel}
        onAdd={editor.takePhoto}
        onRemove={editor.removePhoto}
      />
      <CaptureProblemBanner editor={editor} />
      {wasSubmitted && !hasPhoto && (
        <Banner tone="error" icon="camera-outline" message={t('report.photoRequired')} />
      )}
      <TextField
        label={t('report.note')}
        value={draft.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={editor.setNote}
      />
      <ErrorBanner error={saveError} />
    </Sheet>
  );
}
