import {QueryClient, type QueryKey} from '@tanstack/react-query';

import {ApiError} from './apiError';
import {queryKeys, type ResourceName} from './queryKeys';

const STALE_TIME_MS = 30_000;
const MUTATION_GC_TIME_MS = 1_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query without data must fail; paused, it would load forever.
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        // offline/queryPersistence.ts bounds the cache by count, not by age.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount === 0 && isServerError(error),
      },
      mutations: {networkMode: 'always', gcTime: MUTATION_GC_TIME_MS},
    },
  });
}

function isServerError(error: unknown): boolean {
  return error instanceof ApiError && (error.status ?? 0) >= 500;
}

/** Marks every query of `resources` as stale and refetches the mounted ones. */
export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly ResourceName[],
): Promise<void> {
  await Promise.all(
    resources.map(resource =>
      queryClient.invalidateQueries({queryKey: queryKeys[resource].all}),
    ),
  );
}

/**
 * Caches the response of a write. It cancels the query's pending read, which
 * started before the write and would restore the old values.
 */
export async function replaceQueryData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): Promise<void> {
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, data);
}
