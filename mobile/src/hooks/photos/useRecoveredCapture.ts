import { useQuery } from '@tanstack/react-query';

import { addPhoto, type PhotoDraft } from '../../domain/photos';
import { useAdapters } from '../../providers/AdaptersProvider';
import { getDraft } from '../../storage/drafts';
import { useCommands } from '../useCommands';
import { useLocalStore } from '../useLocalStore';

/** The draft key under which a `PendingCapture` is stored while the camera is open. */
export const PENDING_CAPTURE_KEY = 'pendingCapture';

export interface DraftRoute {
  name: string;
  params: object;
}

export interface PendingCapture {
  draftKey: string;
  draft: PhotoDraft;
  /** The route that shows the draft. */
  returnTo: DraftRoute;
}

/**
 * Android may end the app while the camera is open. Once per start, this adds the photo that was
 * taken meanwhile to its draft, and then returns that draft's route.
 */
export function useRecoveredCapture(): DraftRoute | null {
  const { camera } = useAdapters();
  const { database } = useLocalStore();
  const commands = useCommands();

  async function importPendingPhoto(): Promise<string | null> {
    const photo = await camera.getPendingPhoto();
    return photo && commands.importMedia(photo.uri, 'photo');
  }

  async function recoverCapture(): Promise<DraftRoute | null> {
    const capture = await database.read((reader) =>
      getDraft<PendingCapture>(reader, PENDING_CAPTURE_KEY),
    );
    if (!capture) return null;
    // Without a usable photo the draft still opens, so that the photo can be taken again.
    const key = await importPendingPhoto().catch(() => null);
    if (key) await commands.saveDraft(capture.draftKey, addPhoto(capture.draft, key));
    await commands.deleteDraft(PENDING_CAPTURE_KEY);
    return capture.returnTo;
  }

  const query = useQuery({
    queryKey: ['recoveredCapture'],
    queryFn: recoverCapture,
    staleTime: 'static',
  });
  return query.data ?? null;
}
