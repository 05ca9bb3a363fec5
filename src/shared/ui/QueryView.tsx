import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getVisibleData } from '../api/queries';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';

type QueryViewProps<Data> = {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  errorTitle: string;
  children: (data: Data) => ReactNode;
};

/** Fills a screen with a query's data, its failure or its skeleton. */
export const QueryView = <Data,>({
  query,
  skeleton,
  errorTitle,
  children,
}: QueryViewProps<Data>): ReactNode => {
  const data = getVisibleData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <ScrollContent>
      {query.error ? (
        <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />
      ) : (
        skeleton
      )}
    </ScrollContent>
  );
};
