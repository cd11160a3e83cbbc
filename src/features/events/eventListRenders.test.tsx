import {screen, waitFor} from '@testing-library/react-native';
import {Profiler as MockProfiler} from 'react';

import {buildEventCard, buildPage, renderScreen} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import type {EventCard} from '../../api/generated';
import {EventsScreen} from './EventsScreen';

const mockRenderedTitles = new Set<string>();

// Wraps each real row of the screen in a profiler.
jest.mock('../../components/events/EventRow', () => {
  const {EventRow} = jest.requireActual('../../components/events/EventRow');
  return {
    EventRow: (props: {event: EventCard}) => (
      <MockProfiler
        id={props.event.title}
        onRender={title => mockRenderedTitles.add(title)}>
        <EventRow {...props} />
      </MockProfiler>
    ),
  };
});

test('saving one event re-renders one row', async () => {
  const events = ['Featured', 'First', 'Second', 'Third'].map(title => ({
    ...buildEventCard({title}),
    reason: {kind: 'genre', name: 'Techno'},
  }));
  const library = {
    followedDjIds: [],
    followedBrandIds: [],
    savedEventIds: [events[1].id],
  };
  const {api} = await renderScreen(EventsScreen, {
    routes: {
      'GET /events': buildPage(events),
      'GET /me/library': () => library,
      'POST /saved': () => {
        library.savedEventIds.push(events[2].id);
        return null;
      },
    },
  });
  await screen.findByRole('button', {name: 'Saved First'});
  mockRenderedTitles.clear();

  await pressButton('Save Second');
  await waitFor(() => expect(api.listRequests('POST /saved')).toHaveLength(1));
  await screen.findByRole('button', {name: 'Saved Second'});

  expect([...mockRenderedTitles]).toEqual(['Second']);
});
