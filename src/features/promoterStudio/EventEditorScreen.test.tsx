import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {
  buildEventCard,
  buildPage,
  failToConnect,
  GENRES,
  neverRespond,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {createDeferredResponse} from '../../../dev/testing/deferredResponse';
import {buildLocalFile} from '../../../dev/testing/djStudioBuilders';
import {fillField, pressButton} from '../../../dev/testing/interactions';
import {
  buildDjMatch,
  buildManagedEvent,
  buildManagedSlot,
  buildMatchedSlot,
} from '../../../dev/testing/promoterBuilders';
import type {ManagedEvent} from '../../api/generated';
import {EventEditorScreen} from './EventEditorScreen';
import {ManagedEventScreen} from './ManagedEventScreen';

const VENUE = {...buildEventCard().venue, timeZone: 'Europe/Berlin'};
const ROUTES = {
  'GET /me/brands': buildPage([]),
  'GET /venues': buildPage([VENUE]),
};

async function advanceToLineup() {
  await fillField('Title', 'Basement Hours');
  await pressButton('Next: venue and time');
  await pressButton(/Kesselwerk/);
  await fireEvent.press(screen.getByRole('radio', {name: 'Fri 22 Jan'}));
  await pressButton('Next: lineup');
}

function renderSavedEvent(
  Screen: Parameters<typeof renderScreen>[0],
  event: ManagedEvent,
  services = {},
) {
  return renderScreen(Screen, {
    services,
    params: {eventId: event.id},
    routes: {
      ...ROUTES,
      'GET /me/events/:id': event,
      'PATCH /events/:id': event,
    },
  });
}

test('an invalid step shows each error', async () => {
  await renderScreen(EventEditorScreen, {routes: ROUTES});
  await fillField('Ticket link', 'http://tickets.example.com');

  await pressButton('Next: venue and time');

  expect(screen.getByText('Give the event a title.')).toBeOnTheScreen();
  expect(screen.getByText(/starts with https/)).toBeOnTheScreen();
});

test('an invalid step does not advance', async () => {
  await renderScreen(EventEditorScreen, {routes: ROUTES});

  await pressButton('Next: venue and time');

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});

test('a restart restores the step and what was typed', async () => {
  const {services} = await renderScreen(EventEditorScreen, {routes: ROUTES});
  await advanceToLineup();
  await screen.unmount();

  await renderScreen(EventEditorScreen, {routes: ROUTES, services});

  expect(await screen.findByText('Step 3 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Basement Hours · Fri 22 Jan')).toBeOnTheScreen();
});

test('a retried submit reuses the event id', async () => {
  const event = buildManagedEvent();
  const {api, navigations} = await renderScreen(EventEditorScreen, {
    routes: {...ROUTES, 'POST /events': failToConnect},
  });
  await advanceToLineup();
  await pressButton('Next: review');
  await pressButton('Publish');
  await screen.findByRole('button', {name: 'Retry'});
  api.setRoutes({'POST /events': event, 'PATCH /events/:id': event});

  await pressButton('Retry');

  await waitFor(() => expect(navigations).toHaveLength(1));
  const [first, second] = api.listRequests('POST /events');
  expect(first.body).toMatchObject({id: expect.any(String)});
  expect(second.body).toEqual(first.body);
});

test('Retry after a failed draft save does not publish', async () => {
  const {api} = await renderScreen(EventEditorScreen, {
    routes: {...ROUTES, 'POST /events': failToConnect},
  });
  await advanceToLineup();
  await pressButton('Next: review');
  await pressButton('Save draft');

  await pressButton('Retry');

  await waitFor(() => expect(api.listRequests('POST /events')).toHaveLength(2));
  expect(api.listRequests('POST /events')[1].body).not.toHaveProperty('status');
});

test('a flyer upload that finishes during a later step leaves that step open', async () => {
  const upload = createDeferredResponse({id: 'media-1', url: null});
  await renderScreen(EventEditorScreen, {
    device: {
      pickedFile: buildLocalFile('flyer.jpg'),
    },
    routes: {...ROUTES, 'POST /media': upload.handler},
  });
  await fillField('Title', 'Basement Hours');
  await pressButton('Choose flyer');
  await screen.findByText(/Uploading/);
  await pressButton('Next: venue and time');

  await act(upload.respond);

  await pressButton('Back');
  expect(await screen.findByLabelText('Replace flyer')).toBeOnTheScreen();
});

test('a publication that finishes after the editor has closed clears the draft', async () => {
  const creation = createDeferredResponse(buildManagedEvent());
  const {services} = await renderScreen(EventEditorScreen, {
    routes: {...ROUTES, 'POST /events': creation.handler},
  });
  await advanceToLineup();
  await pressButton('Next: review');
  await pressButton('Publish');
  await pressButton('Close');
  await pressButton(/Finish later/);

  await act(creation.respond);

  await screen.findByText('Published');
  expect(await services.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('eventDraft'),
  );
});

test('a slot that the server refuses is marked in the lineup step', async () => {
  const event = buildManagedEvent({slots: [buildManagedSlot('confirmed')]});
  const {api} = await renderSavedEvent(EventEditorScreen, event);
  api.setRoutes({
    'PATCH /events/:id': respondWithError(422, {
      fieldErrors: {'lineup.0.djId': 'No longer available.'},
    }),
  });

  await pressButton('Save');

  expect(
    await screen.findByRole('button', {
      name: /Kaito Brandt.*No longer available/,
    }),
  ).toBeOnTheScreen();
});

test('a brand that is no longer owned can be deselected', async () => {
  const brand = {id: 'brand-1', name: 'Basement Society', logoUrl: null};
  await renderSavedEvent(EventEditorScreen, buildManagedEvent({brand}));

  await fireEvent.press(
    await screen.findByRole('checkbox', {name: /Basement Society/}),
  );

  expect(screen.queryByText('Basement Society')).toBeNull();
});

async function pasteLineupWithAmbiguousName() {
  const sameNameDjs = [
    buildDjMatch('dj-techno', 'Techno'),
    buildDjMatch('dj-disco', 'Disco'),
  ];
  const slots = [
    buildMatchedSlot({name: 'Pia Halden', startTime: '01:00'}),
    buildMatchedSlot({name: 'Free Entry'}),
    buildMatchedSlot({
      startTime: '23:00',
      candidates: sameNameDjs,
      hasExactMatch: true,
    }),
  ];
  const result = await renderScreen(EventEditorScreen, {
    routes: {
      ...ROUTES,
      'POST /lineups/parse': {slots},
      'POST /events': buildManagedEvent({status: 'draft'}),
    },
  });
  await advanceToLineup();
  await pressButton('Paste a lineup');
  await fillField('Lineup', '01:00 Pia Halden, Free Entry, 23:00 Nova');
  await pressButton('Find these DJs');
  return result;
}

test('a pasted lineup cannot be added while a name is ambiguous', async () => {
  await pasteLineupWithAmbiguousName();

  expect(await screen.findByRole('button', {name: 'Add 3 DJs'})).toBeDisabled();
});

test('a pasted lineup is saved with the DJs that were confirmed', async () => {
  const {api} = await pasteLineupWithAmbiguousName();

  await fireEvent.press(
    await screen.findByRole('checkbox', {name: /Free Entry/}),
  );
  await fireEvent.press(screen.getByRole('radio', {name: /Disco/}));
  await pressButton('Add 2 DJs');
  await pressButton('Save draft');

  await screen.findByText('Saved');
  expect(api.listRequests('POST /events')[0].body).toMatchObject({
    genreIds: [GENRES[0].id],
    lineup: [
      {djId: 'dj-disco', setStart: '2027-01-22T22:00:00.000Z'},
      {djId: null, name: 'Pia Halden', setStart: '2027-01-23T00:00:00.000Z'},
    ],
  });
});

test('the review names the first two DJs and counts the others', async () => {
  await pasteLineupWithAmbiguousName();
  await fireEvent.press(await screen.findByRole('radio', {name: /Disco/}));
  await pressButton('Add 3 DJs');

  await pressButton('Next: review');

  expect(
    await screen.findByText(/^[^,]+, [^,]+ and 1 more$/),
  ).toBeOnTheScreen();
});

test('a request confirmed while editing stays on the saved lineup', async () => {
  const event = buildManagedEvent({slots: [buildManagedSlot('requested')]});
  const {api} = await renderSavedEvent(EventEditorScreen, event);
  await pressButton('Next: venue and time');
  await pressButton('Next: lineup');
  const slot = buildManagedSlot('confirmed');
  api.setRoutes({
    'POST /lineup-slots/:id/confirm': slot,
    'GET /me/events/:id': {...event, slots: [slot]},
  });

  await pressButton('Confirm Kaito Brandt');
  await screen.findByText('On the bill · 1');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(api.listRequests('PATCH /events/:id')[0].body).toMatchObject({
    lineup: [{djId: 'dj-kaito'}],
  });
});

test('similar venues are shown before a new one is added', async () => {
  const {api} = await renderScreen(EventEditorScreen, {
    routes: {...ROUTES, 'GET /venues/similar': buildPage([VENUE])},
  });
  await fillField('Title', 'Basement Hours');
  await pressButton('Next: venue and time');
  await pressButton('Add a venue');
  await fillField('Venue name', 'Kessel Werk');
  await fillField('Address', 'Mühlenstraße 31');
  await pressButton('Pin the centre');

  await pressButton('Add venue');

  expect(await screen.findByText('Is it one of these?')).toBeOnTheScreen();
  expect(api.listRequests('POST /venues')).toEqual([]);
});

test('an event with unsaved changes links to the editor', async () => {
  const event = buildManagedEvent();
  const {services} = await renderSavedEvent(EventEditorScreen, event);
  await fillField('Title', 'Basement Hours');
  await screen.unmount();
  const {navigations} = await renderSavedEvent(
    ManagedEventScreen,
    event,
    services,
  );

  await pressButton('Continue');

  expect(navigations).toMatchObject([{name: 'EventEditor'}]);
});

test('the lineup shortcut moves the set times with an unsaved start', async () => {
  const {startsAt: setStart} = buildManagedEvent();
  const event = buildManagedEvent({
    slots: [{...buildManagedSlot('confirmed'), setStart}],
  });
  const {services} = await renderSavedEvent(EventEditorScreen, event);
  await pressButton('Next: venue and time');
  await fillField('Starts', '22:00');
  await screen.unmount();
  await renderSavedEvent(ManagedEventScreen, event, services);

  await pressButton(/Lineup and set times/);

  await screen.unmount();
  await renderSavedEvent(EventEditorScreen, event, services);
  expect(
    await screen.findByRole('button', {name: /Kaito Brandt.*22:00/}),
  ).toBeOnTheScreen();
});

test('deleting an event removes its unsaved changes', async () => {
  const event = buildManagedEvent({status: 'draft'});
  const {services} = await renderSavedEvent(EventEditorScreen, event);
  await fillField('Title', 'Basement Hours');
  await screen.unmount();
  const {api} = await renderSavedEvent(ManagedEventScreen, event, services);
  api.setRoutes({'DELETE /events/:id': null});
  await pressButton(/Delete draft/);

  await fireEvent.press(await screen.findByLabelText('Delete draft'));

  await waitFor(async () =>
    expect(await services.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('eventDraft'),
    ),
  );
});

describe('Android back', () => {
  let addEventListener: jest.SpyInstance;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  });

  afterEach(() => jest.restoreAllMocks());

  /** The editor is the initial screen, so it subscribes before the navigator. */
  async function pressAndroidBack() {
    const [, listener] = addEventListener.mock.calls[0];
    await act(() => listener());
  }

  test('opens the previous step', async () => {
    await renderScreen(EventEditorScreen, {routes: ROUTES});
    await advanceToLineup();

    await pressAndroidBack();

    expect(screen.getByText('Step 2 of 4')).toBeOnTheScreen();
  });

  test('asks before leaving a changed first step', async () => {
    await renderScreen(EventEditorScreen, {routes: ROUTES});
    await fillField('Title', 'Basement Hours');

    await pressAndroidBack();

    expect(await screen.findByText('Leave the editor?')).toBeOnTheScreen();
  });

  test('keeps the step while a save is pending', async () => {
    await renderScreen(EventEditorScreen, {
      routes: {...ROUTES, 'POST /events': neverRespond},
    });
    await advanceToLineup();
    await pressButton('Save draft');
    await screen.findByRole('button', {busy: true});

    await pressAndroidBack();

    expect(screen.getByText('Step 3 of 4')).toBeOnTheScreen();
  });
});
