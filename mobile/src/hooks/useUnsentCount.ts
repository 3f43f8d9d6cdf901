import { countSubjects } from '../storage/outbox';
import { useLiveQuery } from './useLiveQuery';

/** Counts the inspections and tasks with work that the server lacks, rejected work included. */
export function useUnsentCount(): number {
  const query = useLiveQuery(['unsentCount'], (reader) =>
    countSubjects(reader, ['held', 'queued', 'rejected']),
  );
  return query.data ?? 0;
}
