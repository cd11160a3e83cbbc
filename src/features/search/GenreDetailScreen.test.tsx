import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildDjSummary,
  buildEventCard,
  buildPage,
  GENRES,
  renderScreen,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import type {EventCard} from '../../api/generated';
import {GenreDetailScreen} from './GenreDetailScreen';

const GENRE_ID = GENRES[0].id;

function renderGenre(events: EventCard[] = []) {
  return renderScreen(GenreDetailScreen, {
    params: {genreId: GENRE_ID},
    routes: {
      'GET /djs/suggestions': buildPage([
        buildDjSummary({name: 'Madra Vey', genreIds: [GENRE_ID]}),
        buildDjSummary({name: 'Popular', genreIds: []}),
      ]),
      'GET /events': ({query}) =>
        buildPage(query.genreId === GENRE_ID ? events : []),
    },
  });
}

async function openEventsTab() {
  await fireEvent.press(await screen.findByText('Events in Berlin'));
}

test('a genre lists only its own DJs', async () => {
  await renderGenre();

  await screen.findByText('Madra Vey');

  expect(screen.queryByText('Popular')).toBeNull();
});

test('a genre lists its events in the selected city', async () => {
  await renderGenre([buildEventCard()]);

  await openEventsTab();

  expect(await screen.findByTestId('event-row')).toBeOnTheScreen();
});

test('a genre without events links to its DJs', async () => {
  await renderGenre();
  await openEventsTab();

  await pressButton('See the DJs');

  expect(await screen.findByText('Madra Vey')).toBeOnTheScreen();
});
