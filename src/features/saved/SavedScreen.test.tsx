import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildEventCard,
  buildPage,
  failToConnect,
  neverRespond,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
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

function buildLibrary(savedEvents: EventCard[]) {
  const savedEventIds = savedEvents.map(event => event.id);
  return {followedDjIds: [], followedBrandIds: [], savedEventIds};
}

function renderSaved(
  upcomingEvents: EventCard[],
  pastEvents: EventCard[] = [],
  respondWithPastPage = (): object => buildPage(pastEvents),
) {
  return renderScreen(SavedScreen, {
    routes: {
      'GET /saved': ({query}) =>
        query.period === 'past'
          ? respondWithPastPage()
          : buildPage(upcomingEvents),
      'GET /me/library': buildLibrary([...upcomingEvents, ...pastEvents]),
    },
  });
}

test('without saves it links to Events', async () => {
  const {navigations} = await renderSaved([]);

  await pressButton('Browse events');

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

  await pressButton('Set times');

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

test('without past saves, no past page is requested', async () => {
  const {api} = await renderSaved([LATER_EVENT]);

  await screen.findByRole('button', {name: 'Saved Acid Orchard'});

  expect(api.listRequests('GET /saved')).toMatchObject([
    {query: {period: 'upcoming'}},
  ]);
});

test('past events are counted while their page is pending', async () => {
  await renderSaved([LATER_EVENT], [PAST_EVENT], neverRespond);

  expect(
    await screen.findByRole('button', {name: 'Past events, 1'}),
  ).toBeOnTheScreen();
});

test('a removed event that the library still lists is not counted as past', async () => {
  const removedEvent = buildEventCard();
  await renderSaved([LATER_EVENT], [PAST_EVENT, removedEvent], () =>
    buildPage([PAST_EVENT]),
  );

  expect(
    await screen.findByRole('button', {name: 'Past events, 1'}),
  ).toBeOnTheScreen();
});

test('a failure to load the past events offers a retry', async () => {
  await renderSaved([LATER_EVENT], [PAST_EVENT], () => respondWithError(429));

  await pressButton(/Past events/);

  expect(
    await screen.findByRole('button', {name: 'Try again'}),
  ).toBeOnTheScreen();
});

test('a failure to load the upcoming events is not shown as an empty list', async () => {
  await renderScreen(SavedScreen, {
    routes: {
      'GET /saved': ({query}) =>
        query.period === 'past'
          ? buildPage([PAST_EVENT])
          : respondWithError(429),
      'GET /me/library': buildLibrary([PAST_EVENT]),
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

  await pressButton('Save Acid Orchard');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Acid Orchard')).toBeOnTheScreen();
});
