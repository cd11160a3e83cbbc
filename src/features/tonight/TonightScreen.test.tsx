import {screen} from '@testing-library/react-native';

import {
  buildCardSlot,
  buildEventCard,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {TonightScreen} from './TonightScreen';

const EVENT = buildEventCard({
  lineup: [
    buildCardSlot({name: 'Oku', setStart: '2027-01-15T23:00:00+01:00'}),
    buildCardSlot({name: 'Madra Vey', setStart: '2027-01-16T01:00:00+01:00'}),
  ],
});

function renderTonight(response: object) {
  return renderScreen(TonightScreen, {
    params: {eventId: EVENT.id},
    routes: {'GET /events/:id': response},
    device: {frozenTime: '2027-01-16T00:30:00+01:00'},
  });
}

test('the current set shows its remaining time', async () => {
  await renderTonight(EVENT);

  expect(
    await screen.findByText('Until 01:00 · 30 min left'),
  ).toBeOnTheScreen();
});

test('a cancelled event has no timetable', async () => {
  await renderTonight({...EVENT, status: 'cancelled'});

  await screen.findByText('This event is cancelled');

  expect(screen.queryByText('Oku')).toBeNull();
});

test('a removed event says that it is not listed', async () => {
  await renderTonight(respondWithError(404));

  expect(await screen.findByText('This event isn’t listed')).toBeOnTheScreen();
});
