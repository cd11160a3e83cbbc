import times from 'lodash/times';

import {buildEventCard, buildPage} from '../../dev/testing/builders';
import {failToConnect} from '../../dev/testing/FakeApi';
import {startSession} from '../../dev/testing/startSession';
import {upcomingSavedEventsQuery} from '../api/libraryQueries';
import {queryKeys} from '../api/queryKeys';

const EVENT = buildEventCard();
const OTHER_EVENT = buildEventCard();

test('data survives a failed refetch and a restart', async () => {
  const app = await startSession();
  const {queryClient} = app.getAccount();
  const queryKey = queryKeys.events.detail(EVENT.id);
  queryClient.setQueryData(queryKey, EVENT);
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: failToConnect,
    staleTime: 0,
  });
  queryClient.setQueryData(queryKeys.events.detail('other'), OTHER_EVENT);

  await app.restart();

  expect(app.getAccount().queryClient.getQueryState(queryKey)).toMatchObject({
    status: 'success',
    data: EVENT,
  });
});

test('40 viewed events are kept', async () => {
  const app = await startSession();
  times(80, index =>
    app
      .getAccount()
      .queryClient.setQueryData(queryKeys.events.detail(`${index}`), EVENT),
  );

  await app.restart();

  const {queryClient} = app.getAccount();
  expect(
    queryClient.getQueriesData({queryKey: queryKeys.events.details}),
  ).toHaveLength(40);
});

test.each([
  [
    'the upcoming saves',
    upcomingSavedEventsQuery.queryKey,
    index => queryKeys.saved.list({index}),
  ],
  [
    'the list of genres',
    queryKeys.genres.list(),
    index => queryKeys.genres.part(`${index}`, 'events'),
  ],
])(
  'newer lists of the same resource do not evict %s',
  async (_name, queryKey, getOtherKey) => {
    const app = await startSession();
    const {queryClient} = app.getAccount();
    queryClient.setQueryData(queryKey, ['kept'], {updatedAt: 1});
    times(80, index =>
      queryClient.setQueryData(getOtherKey(index), {pages: [], pageParams: []}),
    );

    await app.restart();

    expect(app.getAccount().queryClient.getQueryData(queryKey)).toEqual([
      'kept',
    ]);
  },
);

test('only the first page of a list is kept', async () => {
  const app = await startSession();
  const queryKey = queryKeys.feed.list();
  app.getAccount().queryClient.setQueryData(queryKey, {
    pages: ['first', 'second'],
    pageParams: [null, 'cursor'],
  });

  await app.restart();

  expect(app.getAccount().queryClient.getQueryData(queryKey)).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});

test('a cancellation in Saved reaches the cached detail', async () => {
  const app = await startSession();
  const {queryClient} = app.getAccount();
  const queryKey = queryKeys.events.detail(EVENT.id);
  queryClient.setQueryData(queryKey, {...EVENT, description: 'All night'});
  app.api.setRoutes({
    'GET /saved': buildPage([{...EVENT, status: 'cancelled'}]),
  });

  await queryClient.fetchQuery(upcomingSavedEventsQuery);

  expect(queryClient.getQueryData(queryKey)).toMatchObject({
    status: 'cancelled',
    description: 'All night',
  });
});
