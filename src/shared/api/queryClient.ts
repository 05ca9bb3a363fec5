import { type DehydratedState, type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import type { UserStorage } from '../storage/UserStorage';
import { hasErrorCode } from './ApiError';
import { getVisibleData } from './queries';

const STORAGE_KEY = 'queries';
const STALE_TIME_MS = 30_000;
const DAY_MS = 86_400_000;

export function createQueryClient(): QueryClient {
  // `always` makes a request fail while offline instead of pausing, so that screens can say so.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: canRefetch,
        refetchOnWindowFocus: canRefetch,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: DAY_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Repeating a request that needs a subscription would reopen a Paywall that the user closed. */
function canRefetch(query: Query): boolean {
  return !hasErrorCode(query.state.error, 'subscription_required');
}

/** Restores the queries that set `meta.persistDays`, then saves them until unsubscribed. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: UserStorage,
): Promise<() => void> {
  const options = {
    queryClient,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersistable },
    persister: {
      restoreClient: () => storage.readValue<PersistedClient>(STORAGE_KEY),
      removeClient: () => storage.removeValues([STORAGE_KEY]),
      persistClient: (client: PersistedClient) =>
        storage.writeValue(STORAGE_KEY, {
          ...client,
          clientState: { mutations: [], queries: client.clientState.queries.map(compactQuery) },
        }),
    },
  };
  // The server holds everything in this cache, so a storage failure costs only a refetch.
  await persistQueryClientRestore(options).catch(console.warn);

  return queryClient.getQueryCache().subscribe((event) => {
    const hasSettled = event.type === 'updated' && event.action.type !== 'fetch';
    if (hasSettled && event.query.meta?.persistDays) {
      persistQueryClientSave(options).catch(console.warn);
    }
  });
}

function isPersistable({ state, meta }: Query): boolean {
  const maxAgeMs = (meta?.persistDays ?? 0) * DAY_MS;
  return (
    getVisibleData(state) !== undefined && Math.abs(Date.now() - state.dataUpdatedAt) < maxAgeMs
  );
}

type DehydratedQuery = DehydratedState['queries'][number];

/** Drops a failed refresh's error and all pages but the first, and marks the data for a refetch. */
function compactQuery(query: DehydratedQuery): DehydratedQuery {
  const { pages } = (query.state.data ?? {}) as { pages?: unknown[] };
  const data = pages ? { pages: pages.slice(0, 1), pageParams: [null] } : query.state.data;
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}
