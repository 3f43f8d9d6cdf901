import { useAdapters } from '../providers/AdaptersProvider';
import { takeDraftPhoto } from '../storage/draftPhotos';
import { useLocalStore } from './useLocalStore';

/** The returned function adds a camera photo to a saved draft, and resolves to its media key. */
export function useDraftPhoto(): (draftKey: string) => Promise<string | null> {
  const store = useLocalStore();
  const { camera } = useAdapters();
  return (draftKey) => takeDraftPhoto(store, camera, draftKey);
}
