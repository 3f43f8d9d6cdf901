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
import { PENDING_CAPTURE_KEY, type DraftRoute, type PendingCapture } from './useRecoveredCapture';

export type CaptureProblem = 'permission' | 'photo' | 'storage';

export interface PhotoDraftEditor {
  /** Undefined until the stored draft has been read. */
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
  const stored = useDraft<PhotoDraft>(draftKey);
  const [edited, setEdited] = useState<PhotoDraft | null>(null);
  // Includes the edits that were made while a photo was being processed.
  const editedRef = useRef(edited);
  const [isCapturing, setIsCapturing] = useState(false);
  const [problem, setProblem] = useState<CaptureProblem | null>(null);

  const getLatest = (): PhotoDraft => editedRef.current ?? stored.data ?? initial;

  async function update(draft: PhotoDraft): Promise<void> {
    editedRef.current = draft;
    setEdited(draft);
    try {
      await (isSameDraft(draft, initial)
        ? commands.deleteDraft(draftKey)
        : commands.saveDraft(draftKey, draft));
      setProblem((current) => (current === 'storage' ? null : current));
    } catch {
      setProblem('storage');
    }
  }

  async function capture(): Promise<void> {
    if ((await camera.requestPermission()) !== 'granted') return setProblem('permission');
    const pendingCapture: PendingCapture = { draftKey, draft: getLatest(), returnTo };
    await commands.saveDraft(PENDING_CAPTURE_KEY, pendingCapture);
    try {
      const photo = await camera.takePhoto();
      const key = photo && (await commands.importMedia(photo.uri, 'photo'));
      if (key) await update(addPhoto(getLatest(), key));
    } finally {
      await commands.deleteDraft(PENDING_CAPTURE_KEY);
    }
  }

  async function takePhoto(): Promise<void> {
    if (isCapturing || getLatest().photoKeys.length >= MAX_PHOTO_COUNT) return;
    setIsCapturing(true);
    setProblem(null);
    await capture().catch(() => setProblem('photo'));
    setIsCapturing(false);
  }

  return {
    draft: stored.isPending ? undefined : (edited ?? stored.data ?? initial),
    hasDraft: edited ? !isSameDraft(edited, initial) : Boolean(stored.data),
    isCapturing,
    problem,
    setNote: (note) => void update({ ...getLatest(), note }),
    setMarks: (key, marks) => void update(setPhotoMarks(getLatest(), key, marks)),
    removePhoto: (key) => void update(removePhoto(getLatest(), key)),
    takePhoto,
    discard: () => update(initial),
  };
}
