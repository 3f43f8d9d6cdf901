import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { Mark } from '../../api/types';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import {
  addPhoto,
  EMPTY_PHOTO_DRAFT,
  isSameDraft,
  removePhoto,
  setPhotoMarks,
  type PhotoDraft,
} from '../../domain/photos';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useCommands } from '../useCommands';
import { useDraft } from '../useDraft';
import { useDraftPhoto } from '../useDraftPhoto';

/** The route that shows a draft again after Android has ended the app behind the camera. */
interface DraftRoute {
  name: string;
  params: object;
}

export type StoredPhotoDraft = PhotoDraft & { returnTo: DraftRoute };

type CaptureProblem = 'permission' | 'photo' | 'storage';

export interface PhotoDraftEditor {
  /** Undefined until the stored draft has been read, and has the photo of an earlier editor. */
  draft: PhotoDraft | undefined;
  /** Whether there is anything for `discard` to delete. */
  hasDraft: boolean;
  /** True from opening the camera until its photo is in the draft. */
  isCapturing: boolean;
  problem: CaptureProblem | null;
  setNote(note: string): void;
  setMarks(key: string, marks: Mark[]): void;
  removePhoto(key: string): void;
  takePhoto(): Promise<void>;
  discard(): Promise<void>;
}

interface PhotoDraftOptions {
  /** The saved values that the draft edits. */
  initial?: PhotoDraft;
  returnTo: DraftRoute;
}

/** Edits a note and photos, and stores every change under `draftKey`. No function rejects. */
export function usePhotoDraft(draftKey: string, options: PhotoDraftOptions): PhotoDraftEditor {
  const { initial = EMPTY_PHOTO_DRAFT, returnTo } = options;
  const { camera } = useAdapters();
  const commands = useCommands();
  const takeDraftPhoto = useDraftPhoto();
  const stored = useDraft<PhotoDraft>(draftKey);
  const [edited, setEdited] = useState<PhotoDraft | null>(null);
  // Includes the edits that were made while a photo was being processed.
  const editedRef = useRef(edited);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);

  const getLatest = (): PhotoDraft => editedRef.current ?? stored.data ?? initial;
  const save = (draft: PhotoDraft): Promise<void> =>
    commands.saveDraft(draftKey, { ...draft, returnTo } satisfies StoredPhotoDraft);

  async function update(draft: PhotoDraft): Promise<void> {
    editedRef.current = draft;
    setEdited(draft);
    try {
      await (isSameDraft(draft, initial) ? commands.deleteDraft(draftKey) : save(draft));
      setProblem((current) => (current === 'storage' ? null : current));
    } catch {
      setProblem('storage');
    }
  }

  async function capture(): Promise<CaptureProblem | null> {
    if ((await camera.requestPermission()) !== 'granted') return 'permission';
    editedRef.current = getLatest();
    await save(editedRef.current);
    const key = await takeDraftPhoto(draftKey);
    if (key) editedRef.current = addPhoto(getLatest(), key);
    return null;
  }

  // A mutation outlives its sheet, which the user may close and open again during processing.
  const mutationKey = ['capturePhoto', draftKey];
  const isCapturing = useIsMutating({ mutationKey }) > 0;
  const ownCapture = useMutation({
    mutationKey,
    mutationFn: async () => {
      setProblem(null);
      const captureProblem = await capture().catch(() => 'photo' as const);
      // After a cancelled camera, this deletes a draft that was saved only for the capture.
      await update(getLatest());
      setProblem((storageProblem) => storageProblem ?? captureProblem);
    },
  });
  const isLoading = stored.isPending || (isCapturing && ownCapture.isIdle);

  async function takePhoto(): Promise<void> {
    if (!isCapturing && getLatest().photoKeys.length < MAX_PHOTO_COUNT)
      await ownCapture.mutateAsync();
  }

  return {
    draft: isLoading ? undefined : (edited ?? stored.data ?? initial),
    hasDraft: edited ? !isSameDraft(edited, initial) : Boolean(stored.data),
    isCapturing,
    // A retake would be ignored while the failed capture is still ending.
    problem: isCapturing ? null : problem,
    setNote: (note) => void update({ ...getLatest(), note }),
    setMarks: (key, marks) => void update(setPhotoMarks(getLatest(), key, marks)),
    removePhoto: (key) => void update(removePhoto(getLatest(), key)),
    takePhoto,
    discard: () => update(initial),
  };
}
