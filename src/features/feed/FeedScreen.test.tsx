import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {focusManager} from '@tanstack/react-query';
import {Dimensions, Image} from 'react-native';

import {
  buildCardSlot,
  buildDjSummary,
  buildEventCard,
  buildPage,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import type {Routes} from '../../../dev/testing/FakeApi';
import {pressButton} from '../../../dev/testing/interactions';
import type {FeedItem} from '../../api/generated';
import {SwitchRow} from '../../components';
import {FollowButton} from '../../components/follows/FollowButton';
import {useDataSaver} from '../../offline/preferences';
import {ClipViewerScreen} from './ClipViewerScreen';
import {FeedScreen} from './FeedScreen';

const PAGE_HEIGHT = 700;
const DJ = buildDjSummary();

function buildFeedItem(
  id: string,
  overrides: Partial<FeedItem> = {},
): FeedItem {
  return {
    id,
    postedAt: '2027-01-14T12:00:00Z',
    dj: DJ,
    clip: {
      id,
      videoUrl: `https://media.example.com/${id}.mp4`,
      posterUrl: `https://media.example.com/${id}.jpg`,
      thumbUrl: `https://media.example.com/${id}-thumb.jpg`,
      durationSec: 45,
      caption: '',
      sourceEvent: {
        id: 'event-null-signal',
        title: 'Null Signal',
        venueName: 'Kesselwerk',
        nightDate: '2026-12-19',
      },
    },
    upcomingEvent: buildEventCard({id: 'event-next'}),
    ...overrides,
  };
}

async function layOutPager() {
  await fireEvent(await screen.findByTestId('feed-pager'), 'layout', {
    nativeEvent: {layout: {height: PAGE_HEIGHT}},
  });
}

function scrollToPage(index: number) {
  return fireEvent.scroll(screen.getByTestId('feed-list'), {
    nativeEvent: {contentOffset: {x: 0, y: index * PAGE_HEIGHT}},
  });
}

function buildLibrary(followedDjIds: string[]) {
  return {followedDjIds, followedBrandIds: [], savedEventIds: []};
}

async function renderFeed(items: FeedItem[], Screen = FeedScreen) {
  const environment = await renderScreen(Screen, {
    routes: {
      'GET /feed': buildPage(items),
      'GET /me/library': buildLibrary([DJ.id]),
    },
  });
  await layOutPager();
  return environment;
}

function queryVideos() {
  return screen.queryAllByTestId('clip-video', {includeHiddenElements: true});
}

function FeedWithControls() {
  const {isDataSaverOn, setDataSaverOn} = useDataSaver();
  return (
    <>
      <FeedScreen />
      <FollowButton targetType="dj" targetId={DJ.id} name={DJ.name} />
      <SwitchRow
        title="Data saver"
        value={isDataSaverOn}
        onValueChange={setDataSaverOn}
      />
    </>
  );
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('without follows, Discover opens the suggested DJs', async () => {
  const {navigations} = await renderScreen(FeedScreen);

  await pressButton('Discover');

  expect(navigations).toMatchObject([{name: 'DiscoverDjs'}]);
});

test('a failed feed loads after a retry', async () => {
  const {api} = await renderScreen(FeedScreen, {
    routes: {'GET /feed': respondWithError(429)},
  });
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  api.setRoutes({'GET /feed': buildPage([])});

  await fireEvent.press(retryButton);

  expect(
    await screen.findByText('Follow DJs to fill your feed'),
  ).toBeOnTheScreen();
});

test('only the visible clip has a player', async () => {
  await renderFeed(['a', 'b', 'c'].map(id => buildFeedItem(id)));

  await scrollToPage(1);

  expect(queryVideos().map(video => video.props.uri)).toEqual([
    'https://media.example.com/b.mp4',
  ]);
});

test('the visible clip keeps playing when a refetch adds a newer one', async () => {
  const items = ['a', 'b'].map(id => buildFeedItem(id));
  const {api} = await renderFeed(items);
  await scrollToPage(1);
  api.setRoutes({'GET /feed': buildPage([buildFeedItem('new'), ...items])});
  const list = screen.getByTestId('feed-list');

  await act(() => list.props.refreshControl.props.onRefresh());

  await waitFor(() =>
    expect(
      screen.getAllByTestId('feed-page', {includeHiddenElements: true}),
    ).toHaveLength(3),
  );
  expect(queryVideos()[0]).toHaveProp('uri', 'https://media.example.com/b.mp4');
});

test('the next swipe requests a failed page again', async () => {
  const {api} = await renderScreen(FeedScreen, {
    routes: {
      'GET /feed': ({query}) =>
        query.cursor
          ? respondWithError(429)
          : buildPage([buildFeedItem('a'), buildFeedItem('b')], 'next'),
      'GET /me/library': buildLibrary([DJ.id]),
    },
  });
  await layOutPager();
  await waitFor(() => expect(api.listRequests('GET /feed')).toHaveLength(2));

  await scrollToPage(1);

  await waitFor(() => expect(api.listRequests('GET /feed')).toHaveLength(3));
});

test('a clip autoplays muted', async () => {
  await renderFeed([buildFeedItem('a')]);

  expect(queryVideos()[0].props).toMatchObject({
    isPaused: false,
    isMuted: true,
  });
});

test('a tap on the clip unmutes it', async () => {
  await renderFeed([buildFeedItem('a')]);

  await fireEvent.press(screen.getByTestId('clip-surface'));

  expect(queryVideos()[0]).toHaveProp('isMuted', false);
});

test('a clip pauses in the background', async () => {
  await renderFeed([buildFeedItem('a')]);

  await act(() => focusManager.setFocused(false));

  expect(queryVideos()[0]).toHaveProp('isPaused', true);
});

test('with data saver, a clip has no player until it is tapped', async () => {
  await renderFeed([buildFeedItem('a')], FeedWithControls);
  await fireEvent.press(screen.getByRole('switch', {name: 'Data saver'}));
  expect(queryVideos()).toHaveLength(0);

  await pressButton('Play clip');

  expect(queryVideos()[0]).toHaveProp('isPaused', false);
});

test('a clip that failed to play can be retried', async () => {
  await renderFeed([buildFeedItem('a')]);
  await fireEvent(queryVideos()[0], 'error', new Error('Decoder failed.'));

  await pressButton(/Try again/);

  expect(queryVideos()).toHaveLength(1);
});

test('offline on a small phone, a failed clip shows only the play button', async () => {
  const getDimensions = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({width: 320, height: 568, scale: 2, fontScale: 1});
  const {device} = await renderFeed([buildFeedItem('a')]);
  getDimensions.mockRestore();
  await act(() => device.update({isAirplaneMode: true}));

  await fireEvent(queryVideos()[0], 'error', new Error('Network lost.'));

  expect(screen.getByRole('button', {name: 'Play clip'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Try again/})).toBeNull();
});

test('each swipe prefetches the poster of the next page', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockClear();
  await renderFeed(['a', 'b', 'c', 'd'].map(id => buildFeedItem(id)));

  await scrollToPage(1);

  expect(prefetch.mock.calls).toEqual([
    ['https://media.example.com/b.jpg'],
    ['https://media.example.com/c.jpg'],
  ]);
});

test('a tap opens a long caption in full', async () => {
  const item = buildFeedItem('a');
  const caption = `${'Nobody went home. '.repeat(6)}The end.`;
  await renderFeed([{...item, clip: item.clip && {...item.clip, caption}}]);
  expect(screen.queryByText(/The end/)).toBeNull();

  await pressButton(caption);

  expect(await screen.findByText(/The end/)).toBeOnTheScreen();
});

test('a clip names its source event', async () => {
  await renderFeed([buildFeedItem('a')]);

  expect(
    screen.getByText('From Null Signal · Kesselwerk, 19 Dec'),
  ).toBeOnTheScreen();
});

test('Lineup opens the upcoming event at its lineup', async () => {
  const {navigations} = await renderFeed([buildFeedItem('a')]);

  await pressButton('Lineup');

  expect(navigations).toMatchObject([
    {name: 'EventDetail', params: {eventId: 'event-next', section: 'lineup'}},
  ]);
});

test('an event in another city shows that city and its local time', async () => {
  const upcomingEvent = buildEventCard({
    startsAt: '2027-01-15T23:30:00Z',
    timeZone: 'Europe/London',
    venue: {
      ...buildEventCard().venue,
      name: 'Arch Nineteen',
      cityId: 'city-london',
      cityName: 'London',
    },
  });

  await renderFeed([buildFeedItem('a', {upcomingEvent})]);

  expect(
    screen.getByText('Fri 15 Jan, 23:30 · Arch Nineteen, London'),
  ).toBeOnTheScreen();
});

test('a DJ without clips gets a flyer page with the set time', async () => {
  const upcomingEvent = buildEventCard({
    lineup: [buildCardSlot({djId: DJ.id, setStart: '2027-01-16T00:00:00Z'})],
  });

  await renderFeed([buildFeedItem('a', {clip: null, upcomingEvent})]);

  expect(screen.getByText('Plays Kesselwerk at 01:00')).toBeOnTheScreen();
});

test('a new follow fills the feed without a refresh', async () => {
  const {api} = await renderScreen(FeedWithControls, {
    routes: {'POST /follows': null},
  });
  await screen.findByText('Follow DJs to fill your feed');
  api.setRoutes({
    'GET /feed': buildPage([buildFeedItem('a')]),
    'GET /me/library': buildLibrary([DJ.id]),
  });

  await pressButton('Follow Madra Vey');
  await layOutPager();

  expect(queryVideos()).toHaveLength(1);
});

test('an unfollow removes the DJ’s clips while offline', async () => {
  const {device} = await renderFeed([buildFeedItem('a')], FeedWithControls);
  await act(() => device.update({isAirplaneMode: true}));

  await pressButton('Following Madra Vey');

  await waitFor(() => expect(queryVideos()).toHaveLength(0));
});

test('the menu of a clip offers to report it', async () => {
  await renderFeed([buildFeedItem('a')]);

  await pressButton('More options');

  expect(await screen.findByText('Report clip')).toBeOnTheScreen();
});

describe('the clip viewer', () => {
  function renderViewer(clipId: string, clipsRoute: Routes[string]) {
    return renderScreen(ClipViewerScreen, {
      params: {djId: DJ.id, clipId},
      routes: {'GET /djs/:id/clips': clipsRoute},
    });
  }

  test('loads pages until it finds the requested clip', async () => {
    await renderViewer('b', ({query}) =>
      query.cursor
        ? buildPage([buildFeedItem('b')])
        : buildPage([buildFeedItem('a')], 'next'),
    );

    await layOutPager();

    expect(queryVideos()[0]).toHaveProp(
      'uri',
      'https://media.example.com/b.mp4',
    );
  });

  test.each([
    ['clip', buildPage([buildFeedItem('a')])],
    ['DJ', respondWithError(404)],
  ])('says that the clip is gone when the %s was removed', async (_, route) => {
    await renderViewer('removed', route);

    expect(await screen.findByText('This clip is gone')).toBeOnTheScreen();
  });

  test('shows the offline banner', async () => {
    const {device} = await renderViewer('a', buildPage([buildFeedItem('a')]));
    await layOutPager();

    await act(() => device.update({isAirplaneMode: true}));

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});
