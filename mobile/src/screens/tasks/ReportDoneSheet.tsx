import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { Banner, Button, ErrorBanner, Sheet, Skeleton, Text, TextField } from '../../components';
import { CaptureProblemBanner, PhotoGrid } from '../../components/photos';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { toPhotos, type PhotoDraft } from '../../domain/photos';
import { usePhotoDraft } from '../../hooks/photos/usePhotoDraft';
import { useCommands } from '../../hooks/useCommands';
import { getReworkDraftKey } from '../../storage/drafts';

/** Close to the form's height, so that the sheet does not jump once the draft has been read. */
const SKELETON_HEIGHT = 270;

interface ReportDoneSheetProps {
  task: Task;
  onReported: () => void;
  onClose: () => void;
}

function ReportForm({ task, onReported }: ReportDoneSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  const commands = useCommands();
  const editor = usePhotoDraft(getReworkDraftKey(task.id), {
    returnTo: { name: 'TaskDetail', params: { taskId: task.id, isReporting: true } },
  });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);

  async function submitReport({ photoKeys, note }: PhotoDraft): Promise<void> {
    setWasSubmitted(true);
    if (photoKeys.length === 0) return;
    await commands.reportTaskDone(task, { photoKeys, note }).then(onReported, setSaveError);
  }

  const { draft } = editor;
  if (!draft) return <Skeleton height={SKELETON_HEIGHT} />;
  const hasPhoto = draft.photoKeys.length > 0;
  return (
    <>
      <PhotoGrid
        photos={toPhotos(draft.photoKeys)}
        title={task.pointLabel}
        isAdding={editor.isCapturing}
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
      <Button
        label={t('report.submit')}
        icon="send-outline"
        variant={hasPhoto ? 'filled' : 'muted'}
        disabled={editor.isCapturing}
        onPress={() => submitReport(draft)}
      />
    </>
  );
}

/** Closing the sheet keeps the draft, so it needs no confirmation. */
export function ReportDoneSheet(props: ReportDoneSheetProps): ReactElement {
  const { t } = useTranslation('tasks');
  return (
    <Sheet title={t('report.title')} onClose={props.onClose}>
      <Text color="textSecondary">{t('report.hint')}</Text>
      <ReportForm {...props} />
    </Sheet>
  );
}
