import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'lodash';
import {ScrollView} from 'react-native';

import {
  buildDjSummary,
  buildEventCard,
  buildPage,
  renderScreen,
} from '../../../dev/testing';
import {createDeferredResponse} from '../../../dev/testing/deferredResponse';
import type {Routes} from '../../../dev/testing/FakeApi';
import {pressButton} from '../../../dev/testing/interactions';
import {SearchGroupScreen} from './SearchGroupScreen';
import {SearchScreen} from './SearchScreen';

function buildResults(...djNames: string[]) {
  const djs = djNames.map(name => buildDjSummary({name}));
  return {djs, events: [], genres: [], brands: []};
}

function renderSearch(searchRoute: Routes[string]) {
  return renderScreen(SearchScreen, {
    screens: {SearchGroup: SearchGroupScreen},
    routes: {
      'GET /search': searchRoute,
      'GET /djs/suggestions': buildPage([buildDjSummary({name: 'Oku'})]),
    },
  });
}

async function typeText(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Search'), text);
}

test('an empty search suggests DJs', async () => {
  await renderSearch(buildResults());

  expect(await screen.findByText('Oku')).toBeOnTheScreen();
});

test('keystrokes within the debounce interval send one request', async () => {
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

test('new results start at the top of the scroll view', async () => {
  await renderSearch(buildResults('Madra Vey'));
  await screen.findByText('Oku');
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await typeText('mad');

  await screen.findByText('Madra Vey');
  expect(scrollTo).toHaveBeenCalledWith({y: 0, animated: false});
});

test('the match is highlighted', async () => {
  await renderSearch(buildResults('Nomad Ilse'));

  await typeText('mad');

  expect(await screen.findByTestId('match')).toHaveTextContent('mad');
});

test('a late response does not replace a newer one', async () => {
  const lateResponse = createDeferredResponse(buildResults('Maya'));
  const {api} = await renderSearch(({query}) =>
    query.q === 'ma' ? lateResponse.handler() : buildResults('Madra Vey'),
  );
  await typeText('ma');
  await waitFor(() => expect(api.listRequests('GET /search')).toHaveLength(1));
  await typeText('mad');
  await screen.findByText('Madra Vey');

  await act(lateResponse.respond);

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

  await pressButton('See all');

  expect(await screen.findByText('Mad 3')).toBeOnTheScreen();
});

test('a search without results says so', async () => {
  await renderSearch(buildResults());

  await typeText('qz');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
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

test.each([
  ['suggestions', '', 'Oku'],
  ['results', 'mad', 'Madra Vey'],
])('loaded %s show the offline banner', async (_, text, djName) => {
  const {device} = await renderSearch(buildResults('Madra Vey'));
  await typeText(text);
  await screen.findByText(djName);

  await act(() => device.update({isAirplaneMode: true}));

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
