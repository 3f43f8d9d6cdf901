import type { UseQueryResult } from '@tanstack/react-query';

import { summarizeOutbox, type OutboxSummary } from '../sync/outboxSummary';
import { useLiveQuery } from './useLiveQuery';

export function useOutboxSummary(): UseQueryResult<OutboxSummary> {
  return useLiveQuery(['outboxSummary'], summarizeOutbox);
}
