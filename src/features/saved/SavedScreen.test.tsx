import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildEventCard,
  buildPage,
  failToConnect,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import type {EventCard} from '../../api/generated';
import {SaveButton} from '../../components/events/SaveButton';
import {SavedScreen} from './SavedScreen';

const TONIGHT_EVENT = buildEventCard();
const LATER_EVENT = buildEventCard({
  title: 'Acid Orchard',
  startsAt: '2027-01-23T22:00:00Z',
  endsAt: '2027-01-24T04:00:00Z',
  nightDate: '2027-01-23',
});
const PAST_EVENT = buildEventCard({
  title: 'Null Signal',
  startsAt: '2026-12-19T22:00:00Z',
  endsAt: '2026-12-20T04:00:00Z',
  nightDate: '2026-12-19',
});

function renderSaved(
  upcomingEvents: EventCard[],
  pastEvents: EventCard[] = [],
) {
  const savedEventIds = [...upcomingEvents, ...pastEvents].map(
    event => event.id,
  );
  return renderScreen(SavedScreen, {
    routes: {
      'GET /saved': ({query}) =>
        buildPage(query.period === 'past' ? pastEvents : upcomingEvents),
      'GET /me/library': {
        followedDjIds: [],
        followedBrandIds: [],
        savedEventIds,
      },
    },
  });
}

test('without saves it links to Events', async () => {
  const {navigations} = await renderSaved([]);

  await fireEvent.press(
    await screen.findByRole('button', {name: 'Browse events'}),
  );

  expect(navigations).toMatchObject([
    {name: 'Tabs', params: {screen: 'Events'}},
  ]);
});

test('tonight’s event counts down to the doors', async () => {
  await renderSaved([TONIGHT_EVENT]);

  expect(await screen.findByText('Doors in 3 h')).toBeOnTheScreen();
});

test('Set times opens Tonight', async () => {
  const {navigations} = await renderSaved([TONIGHT_EVENT, LATER_EVENT]);

  await fireEvent.press(await screen.findByRole('button', {name: 'Set times'}));

  expect(navigations).toMatchObject([
    {name: 'Tonight', params: {eventId: TONIGHT_EVENT.id}},
  ]);
});

test('past events are collapsed until opened', async () => {
  await renderSaved([LATER_EVENT], [PAST_EVENT]);
  const toggle = await screen.findByText('Past events');
  expect(screen.queryByText('Null Signal')).toBeNull();

  await fireEvent.press(toggle);

  expect(await screen.findByText('19 Dec 2026 · Kesselwerk')).toBeOnTheScreen();
});

test('a failure to load the upcoming events shows although the past ones loaded', async () => {
  await renderScreen(SavedScreen, {
    routes: {
      'GET /saved': ({query}) =>
        query.period === 'past'
          ? buildPage([PAST_EVENT])
          : respondWithError(429),
      'GET /me/library': {
        followedDjIds: [],
        followedBrandIds: [],
        savedEventIds: [PAST_EVENT.id],
      },
    },
  });

  await screen.findByRole('button', {name: 'Try again'});

  expect(screen.queryByText('No nights lined up')).toBeNull();
});

test('a cancelled event stays, with a label', async () => {
  await renderSaved([{...TONIGHT_EVENT, status: 'cancelled'}]);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('a queued save is listed with the sync badge', async () => {
  function SavedWithButton() {
    return (
      <>
        <SaveButton event={LATER_EVENT} />
        <SavedScreen />
      </>
    );
  }
  await renderScreen(SavedWithButton, {routes: {'POST /saved': failToConnect}});

  await fireEvent.press(
    screen.getByRole('button', {name: 'Save Acid Orchard'}),
  );

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Acid Orchard')).toBeOnTheScreen();
});
