import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { ListSkeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  /** Set inside content that is already padded and scrolls, rather than as a screen's body. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else its error or a skeleton. A failed refetch keeps the data. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  inline = false,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  const fallback = query.error ? (
    <ErrorState error={query.error} onRetry={() => query.refetch()} inline={inline} />
  ) : (
    skeleton
  );
  return inline ? fallback : <ScrollContent key="fallback">{fallback}</ScrollContent>;
}
