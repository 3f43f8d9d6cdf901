import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchInspectionPage } from '../../api/properties';
import type { Inspection } from '../../api/types';
import { listCompletedInspections } from '../../storage/queries/properties';
import { useApiClient } from '../useApiClient';
import { useLiveQuery } from '../useLiveQuery';

export type HistoryEntry = Inspection & { isPending?: boolean };

export interface InspectionHistory {
  /** Newest first. */
  entries: HistoryEntry[];
  isLoading: boolean;
  error: Error | null;
  loadMore: () => void;
  reload: () => Promise<unknown>;
}

function getCompletionTime(inspection: Inspection): number {
  return Date.parse(inspection.completedAt ?? inspection.updatedAt);
}

/** Joins the phone's completed inspections, synced or not, with the server's pages. */
export function useInspectionHistory(
  propertyId: string,
  { isEnabled }: { isEnabled: boolean },
): InspectionHistory {
  const client = useApiClient();
  const local = useLiveQuery(['completedInspections', propertyId], (reader) =>
    listCompletedInspections(reader, propertyId),
  );
  const remote = useInfiniteQuery({
    queryKey: ['inspectionHistory', propertyId],
    queryFn: ({ pageParam }) => fetchInspectionPage(client, propertyId, pageParam),
    enabled: isEnabled,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const remoteEntries = remote.data?.pages.flatMap((page) => page.items) ?? [];
  // An older local row would appear before the page that precedes it has loaded.
  const oldestEntry = remote.hasNextPage && !remote.error ? remoteEntries.at(-1) : undefined;
  const localEntries = (local.data ?? []).filter(
    (entry) => !oldestEntry || getCompletionTime(entry) >= getCompletionTime(oldestEntry),
  );
  const entriesById = new Map(
    [...remoteEntries, ...localEntries].map((entry) => [entry.id, entry]),
  );

  return {
    entries: [...entriesById.values()].sort(
      (first, second) => getCompletionTime(second) - getCompletionTime(first),
    ),
    isLoading: local.isPending || remote.isPending || remote.isFetchingNextPage,
    error: remote.error ?? local.error,
    loadMore: () => {
      if (isEnabled && remote.hasNextPage && !remote.isFetching && !remote.error)
        remote.fetchNextPage();
    },
    reload: () => remote.refetch(),
  };
}
