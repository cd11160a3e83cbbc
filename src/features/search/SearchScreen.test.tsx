import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'lodash';

import {
  buildDjSummary,
  buildEventCard,
  buildPage,
  GENRES,
  renderScreen,
} from '../../../dev/testing';
import {GenreDetailScreen} from './GenreDetailScreen';
import {SearchGroupScreen} from './SearchGroupScreen';
import {SearchScreen} from './SearchScreen';
import {splitAtMatch} from './splitAtMatch';

function buildResults(...djNames: string[]) {
  const djs = djNames.map(name => buildDjSummary({name}));
  return {djs, events: [], genres: [], brands: []};
}

function renderSearch(respondToSearch) {
  return renderScreen(SearchScreen, {
    screens: {SearchGroup: SearchGroupScreen},
    routes: {
      'GET /search': respondToSearch,
      'GET /djs/suggestions': buildPage([buildDjSummary({name: 'Oku'})]),
    },
  });
}

async function typeText(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Search'), text);
}

test.each([
  ['Nomad Ilse', 'MAD', ['No', 'mad', ' Ilse']],
  ['Røza', 'roza', ['', 'Røza', '']],
  ['Łukasz', 'luk', ['', 'Łuk', 'asz']],
  ['Straße Eins', 'eins', ['Straße ', 'Eins', '']],
  ['A$AP', 'asap', ['', 'A$AP', '']],
  ['Madra', 'mdra', ['Madra', '', '']],
])('"%s" splits at the match of "%s"', (name, query, expectedParts) => {
  expect(splitAtMatch(name, query)).toEqual(expectedParts);
});

test('an empty search suggests DJs', async () => {
  await renderSearch(buildResults());

  expect(await screen.findByText('Oku')).toBeOnTheScreen();
});

test('quick typing sends one request', async () => {
  const {api} = await renderSearch(buildResults('Madra Vey'));
  const field = await screen.findByLabelText('Search');

  await act(() => ['m', 'ma', 'mad'].forEach(field.props.onChangeText));

  await screen.findByText('Madra Vey');
  expect(api.listRequests('GET /search')).toMatchObject([{query: {q: 'mad'}}]);
});

test('one character shows suggestions instead of results', async () => {
  await renderSearch(buildResults('Madra Vey'));
  await typeText('ma');
  await screen.findByText('Madra Vey');

  await typeText('m');

  expect(await screen.findByText('DJs you might like')).toBeOnTheScreen();
});

test('the match is highlighted', async () => {
  await renderSearch(buildResults('Nomad Ilse'));

  await typeText('mad');

  expect(await screen.findByTestId('match')).toHaveTextContent('mad');
});

test('a late response does not replace a newer one', async () => {
  let sendLateResponse;
  await renderSearch(({query}) =>
    query.q === 'ma'
      ? new Promise(resolve => (sendLateResponse = resolve))
      : buildResults('Madra Vey'),
  );
  await typeText('ma');
  await waitFor(() => expect(sendLateResponse).toBeDefined());
  await typeText('mad');
  await screen.findByText('Madra Vey');

  await act(async () => sendLateResponse(buildResults('Maya')));

  expect(screen.queryByText('Maya')).toBeNull();
});

test('a submitted search is offered again', async () => {
  await renderSearch(buildResults());
  await typeText('mad');
  await fireEvent(screen.getByLabelText('Search'), 'submitEditing');

  await typeText('');

  expect(await screen.findByRole('button', {name: 'mad'})).toBeOnTheScreen();
});

test('See all lists the results beyond the first three', async () => {
  await renderSearch(buildResults(...range(4).map(index => `Mad ${index}`)));
  await typeText('mad');

  await fireEvent.press(await screen.findByRole('button', {name: 'See all'}));

  expect(await screen.findByText('Mad 3')).toBeOnTheScreen();
});

test('a search without results says so', async () => {
  await renderSearch(buildResults());

  await typeText('qz');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

describe('a genre', () => {
  const genreId = GENRES[0].id;

  function renderGenre() {
    return renderScreen(GenreDetailScreen, {
      params: {genreId},
      routes: {
        'GET /djs/suggestions': buildPage([
          buildDjSummary({name: 'Madra Vey', genreIds: [genreId]}),
          buildDjSummary({name: 'Popular', genreIds: []}),
        ]),
        'GET /events': ({query}) =>
          buildPage(query.genreId === genreId ? [buildEventCard()] : []),
      },
    });
  }

  test('lists only its own DJs', async () => {
    await renderGenre();

    await screen.findByText('Madra Vey');

    expect(screen.queryByText('Popular')).toBeNull();
  });

  test('lists its events in the selected city', async () => {
    await renderGenre();

    await fireEvent.press(await screen.findByText('Events in Berlin'));

    expect(await screen.findByTestId('event-row')).toBeOnTheScreen();
  });
});

test('a recurring event takes one row of the grouped results', async () => {
  const events = ['Madhouse', 'Madhouse', 'Nomadic'].map(title =>
    buildEventCard({title}),
  );
  await renderSearch({...buildResults(), events});

  await typeText('mad');

  expect(await screen.findByText('Nomadic')).toBeOnTheScreen();
  expect(screen.getAllByText('Madhouse')).toHaveLength(1);
});
