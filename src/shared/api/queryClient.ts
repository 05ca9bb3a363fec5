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

type DehydratedQuery = DehydratedState['queries'][number];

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
export function canRefetch(query: Query): boolean {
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
    dehydrateOptions: { shouldDehydrateQuery: hasUnexpiredData },
    persister: {
      restoreClient: async () => {
        const client = await storage.readValue<PersistedClient>(STORAGE_KEY);
        return (
          client && replaceQueries(client, client.clientState.queries.filter(hasUnexpiredData))
        );
      },
      removeClient: () => storage.removeValues([STORAGE_KEY]),
      persistClient: (client: PersistedClient) =>
        storage.writeValue(
          STORAGE_KEY,
          replaceQueries(client, client.clientState.queries.map(compactQuery)),
        ),
    },
  };
  // The server holds everything in this cache, so a storage failure costs only a refetch.
  await persistQueryClientRestore(options).catch(console.warn);

  return queryClient.getQueryCache().subscribe((event) => {
    const hasSettled = event.type === 'updated' && event.action.type !== 'fetch';
    if ((hasSettled || event.type === 'removed') && event.query.meta?.persistDays) {
      persistQueryClientSave(options).catch(console.warn);
    }
  });
}

/** Whether the query has data that is more recent than its `meta.persistDays`. */
export function hasUnexpiredData({ state, meta }: Query | DehydratedQuery): boolean {
  const maxAgeMs = (meta?.persistDays ?? 0) * DAY_MS;
  return (
    getVisibleData(state) !== undefined && Math.abs(Date.now() - state.dataUpdatedAt) < maxAgeMs
  );
}

function replaceQueries(client: PersistedClient, queries: DehydratedQuery[]): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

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
