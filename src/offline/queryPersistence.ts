import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import groupBy from 'lodash/groupBy';
import noop from 'lodash/noop';
import orderBy from 'lodash/orderBy';

import type {ResourceName} from '../api/queryKeys';
import type {AccountStore} from './accountStore';

/** Increase this when the shape of a persisted response changes. */
const CACHE_VERSION = 1;

// Both limits apply per resource and kind of key (list, detail, part).
const MAX_CACHED_QUERIES = 40;
const MAX_PERSISTED_LISTS = 4;

const PERSISTED_RESOURCES: ResourceName[] = [
  'brands',
  'djs',
  'eventPins',
  'events',
  'feed',
  'genres',
  'me',
  'notifications',
  'notificationSettings',
  'saved',
  'userLibrary',
  'venues',
];

interface StoredQueries {
  version: number;
  queries: DehydratedState['queries'];
}

export interface QueryPersistence {
  /** Resolves once every change made so far is in storage. */
  save(): Promise<void>;
  /** Stops observing the cache. */
  stop(): void;
}

/**
 * Restores `queryClient` from `store` and keeps `store` up to date. Each
 * resource has its own entry, which keeps entries under Android's 2 MB limit.
 */
export function startQueryPersistence(
  queryClient: QueryClient,
  store: AccountStore,
): QueryPersistence {
  const changedResources = new Set<ResourceName>();
  let lastSave = Promise.resolve();
  let isStopped = false;

  for (const resource of PERSISTED_RESOURCES) {
    const stored = store.get<StoredQueries>(getEntryName(resource));
    if (stored?.version === CACHE_VERSION) {
      hydrate(queryClient, {queries: stored.queries, mutations: []});
    }
  }
  // The server may have changed since; restored data renders, then refetches.
  queryClient.invalidateQueries({refetchType: 'none'});

  async function saveResource(resource: ResourceName): Promise<void> {
    evictOldestQueries(queryClient, resource);
    if (PERSISTED_RESOURCES.includes(resource)) {
      const queries = dehydrateResource(queryClient, resource);
      await store.set(getEntryName(resource), {
        version: CACHE_VERSION,
        queries,
      });
    }
  }

  async function save(): Promise<void> {
    const resources = isStopped ? [] : [...changedResources];
    changedResources.clear();
    lastSave = Promise.all([lastSave, ...resources.map(saveResource)]).then(
      noop,
    );
    await lastSave;
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    const hasNewData =
      event.type === 'updated' && event.action.type === 'success';
    if (hasNewData || event.type === 'removed') {
      changedResources.add(event.query.queryKey[0]);
      // No timer, because timers stop as soon as the app is in the background.
      Promise.resolve().then(save);
    }
  });

  return {
    save,
    stop: () => {
      isStopped = true;
      unsubscribe();
    },
  };
}

export async function erasePersistedQueries(
  store: AccountStore,
): Promise<void> {
  await Promise.all(
    PERSISTED_RESOURCES.map(resource =>
      store.set(getEntryName(resource), undefined),
    ),
  );
}

function getEntryName(resource: ResourceName): string {
  return `queries/${resource}`;
}

/** Returns the queries of `resource`, most recently updated first. */
function findQueries(
  queryClient: QueryClient,
  resource: ResourceName,
): Query[] {
  const queries = queryClient.getQueryCache().findAll({queryKey: [resource]});
  return orderBy(queries, query => query.state.dataUpdatedAt, 'desc');
}

/** Returns the unobserved queries after the first `maxCount` of each kind. */
function findExcessQueries(queries: Query[], maxCount: number): Query[] {
  const queriesByKind = groupBy(
    queries,
    ({queryKey}) => `${queryKey[1]}/${queryKey.length}`,
  );
  return Object.values(queriesByKind)
    .flatMap(queriesOfKind => queriesOfKind.slice(maxCount))
    .filter(query => query.getObserversCount() === 0);
}

function evictOldestQueries(
  queryClient: QueryClient,
  resource: ResourceName,
): void {
  findExcessQueries(
    findQueries(queryClient, resource),
    MAX_CACHED_QUERIES,
  ).forEach(query => queryClient.getQueryCache().remove(query));
}

function dehydrateResource(
  queryClient: QueryClient,
  resource: ResourceName,
): DehydratedState['queries'] {
  const loadedQueries = findQueries(queryClient, resource).filter(
    query => query.state.data !== undefined,
  );
  const excessLists = findExcessQueries(
    loadedQueries.filter(isList),
    MAX_PERSISTED_LISTS,
  );
  const {queries} = dehydrate(queryClient, {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: query =>
      loadedQueries.includes(query) && !excessLists.includes(query),
    serializeData: keepFirstPage,
  });
  // A failed refetch leaves the last good data, which is what is restored.
  return queries.map(query => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureReason: null,
    },
  }));
}

function isList(query: Query): boolean {
  return query.queryKey[1] === 'list' || isPaged(query.state.data);
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isPaged(data)
    ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)}
    : data;
}
