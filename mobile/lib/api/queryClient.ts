import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { ApiError } from '@tinwire/client';
import Constants from 'expo-constants';
import { subscribeToSignOut } from '../auth/session';
import { chunkedStorage } from './chunkedStorage';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status !== null && error.status < 500;
  return !isClientError && failureCount < MAX_RETRY_COUNT;
}

/** Unlike the default, this keeps the data of a query whose latest refetch failed. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Infinity, staleTime: STALE_TIME_MS, retry: shouldRetry },
    // Offline, a mutation fails at once instead of running at some later time.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query that is not worth keeping for offline use. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 60_000, meta: { persist: false } };

const persister = createAsyncStoragePersister({ storage: chunkedStorage, key: 'tinwire.queries' });

/** Restores the cache, however old it is, and saves every later change. */
export async function restoreQueryCache(): Promise<void> {
  const [, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  await restoration;
}

subscribeToSignOut(() => {
  queryClient.clear();
  void persister.removeClient();
});
