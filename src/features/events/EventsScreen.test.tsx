import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildEventCard,
  buildPage,
  neverRespond,
  renderScreen,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import type {ListedEvent} from '../../api/generated';
import {StackHeader} from '../../components';
import {EventDetailScreen} from './EventDetailScreen';
import {EventsScreen} from './EventsScreen';

function buildEventRoutes(
  forYouEvents: ListedEvent[],
  allEvents = forYouEvents,
) {
  return {
    'GET /events': ({query}: {query: Record<string, string>}) =>
      buildPage(query.view === 'forYou' ? forYouEvents : allEvents),
  };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['followedDj', 'Madra Vey', 'You follow Madra Vey'],
  ['followedBrand', 'Madhouse Nights', 'You follow Madhouse Nights'],
  ['genre', 'Breaks', 'Because you like Breaks'],
  ['savedDj', 'Røza', 'You saved a night with Røza'],
] as const)(
  'a For You card explains the reason %s',
  async (kind, name, expected) => {
    await renderScreen(EventsScreen, {
      routes: buildEventRoutes([{...buildEventCard(), reason: {kind, name}}]),
    });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('an event that starts at midnight is grouped under the night before', async () => {
  await renderScreen(EventsScreen, {
    routes: buildEventRoutes([
      buildEventCard(),
      buildEventCard({startsAt: '2027-01-16T00:00:00+01:00'}),
      buildEventCard({
        startsAt: '2027-01-16T23:00:00+01:00',
        endsAt: '2027-01-17T05:00:00+01:00',
        nightDate: '2027-01-16',
      }),
    ]),
  });

  await screen.findByText('00:00 · Kesselwerk');

  expect(screen.getAllByText('Tonight · Fri 15 Jan')).toHaveLength(1);
  expect(screen.getAllByText('Saturday · 16 Jan')).toHaveLength(1);
});

test('at 02:00 a running event is still listed under Tonight', async () => {
  await renderScreen(EventsScreen, {
    routes: buildEventRoutes([buildEventCard()]),
    device: {frozenTime: '2027-01-16T02:00:00+01:00'},
  });

  expect(await screen.findByText('Tonight · Fri 15 Jan')).toBeOnTheScreen();
});

test('an event is absent from the moment it ends', async () => {
  await renderScreen(EventsScreen, {
    routes: buildEventRoutes([buildEventCard()]),
    device: {frozenTime: '2027-01-16T05:00:00+01:00'},
  });

  expect(await screen.findByText('No events listed yet')).toBeOnTheScreen();
});

test('an empty For You links to All', async () => {
  await renderScreen(EventsScreen, {
    routes: buildEventRoutes([], [buildEventCard({title: 'Unrelated Night'})]),
  });

  await pressButton('See all events');

  expect(await screen.findByText('Unrelated Night')).toBeOnTheScreen();
});

test('the detail renders from the listed card while the server does not answer', async () => {
  await renderScreen(EventsScreen, {
    screens: {EventDetail: EventDetailScreen},
    routes: {
      ...buildEventRoutes([buildEventCard()]),
      'GET /events/:id': neverRespond,
    },
  });

  await fireEvent.press(await screen.findByText('Hollow Frequencies'));

  expect(screen.getByText('23:00–05:00')).toBeOnTheScreen();
});

test('the list loads thumbnails and no full-size flyer', async () => {
  const events = ['featured', 'row'].map(name =>
    buildEventCard({
      flyerUrl: `${name}/full.jpg`,
      flyerThumbUrl: `${name}/thumb.jpg`,
    }),
  );
  await renderScreen(EventsScreen, {routes: buildEventRoutes(events)});
  await screen.findAllByTestId('event-row');

  const imageUrls = screen.container
    .queryAll(element => element.type === 'Image')
    .map(image => image.props.source.uri);

  expect(new Set(imageUrls)).toEqual(
    new Set(['featured/thumb.jpg', 'row/thumb.jpg']),
  );
});

test('a stale list is refetched when it is shown again', async () => {
  const {api} = await renderScreen(EventsScreen, {
    routes: buildEventRoutes([buildEventCard()]),
    screens: {EventDetail: () => <StackHeader />},
  });
  await pressButton(/23:00 · Kesselwerk/);
  api.setRoutes(buildEventRoutes([buildEventCard({title: 'Low Tide'})]));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);

  await pressButton('Back');

  expect(await screen.findAllByText('Low Tide')).not.toHaveLength(0);
});
