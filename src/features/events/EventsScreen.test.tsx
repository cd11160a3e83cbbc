import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Profiler} from 'react';

import {
  buildEventCard,
  buildPage,
  neverRespond,
  renderScreen,
} from '../../../dev/testing';
import type {ListedEvent} from '../../api/generated';
import {EventRow} from '../../components/events/EventRow';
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

  await fireEvent.press(
    await screen.findByRole('button', {name: 'See all events'}),
  );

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

test('saving one event re-renders one row', async () => {
  const events = ['First', 'Second', 'Third'].map(title =>
    buildEventCard({title}),
  );
  const renderedTitles = new Set<string>();
  function ProfiledRows() {
    return events.map(event => (
      <Profiler
        key={event.id}
        id={event.title}
        onRender={title => renderedTitles.add(title)}>
        <EventRow event={event} />
      </Profiler>
    ));
  }
  const library = {
    followedDjIds: [],
    followedBrandIds: [],
    savedEventIds: [events[0].id],
  };
  const {api} = await renderScreen(ProfiledRows, {
    routes: {
      'GET /me/library': () => library,
      'POST /saved': () => {
        library.savedEventIds.push(events[1].id);
        return null;
      },
    },
  });
  await screen.findByRole('button', {name: 'Saved First'});
  await screen.findAllByText('Tonight, 23:00 · Kesselwerk');
  renderedTitles.clear();

  await fireEvent.press(screen.getByRole('button', {name: 'Save Second'}));
  await waitFor(() => expect(api.listRequests('POST /saved')).toHaveLength(1));
  await screen.findByRole('button', {name: 'Saved Second'});

  expect([...renderedTitles]).toEqual(['Second']);
});
