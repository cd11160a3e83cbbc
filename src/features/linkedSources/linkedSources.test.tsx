import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildEventCard,
  buildPage,
  failToConnect,
  renderScreen,
  respondWithError,
} from '../../../dev/testing';
import {createDeferredResponse} from '../../../dev/testing/deferredResponse';
import {pressButton} from '../../../dev/testing/interactions';
import type {LinkedSource} from '../../api/imports';
import {LinkedSourcesSection} from '../../components/linkedSources/LinkedSourcesSection';
import {AddLinkedSourceScreen} from './AddLinkedSourceScreen';
import {LinkedSourceDetailScreen} from './LinkedSourceDetailScreen';
import {LinkedSourcesScreen} from './LinkedSourcesScreen';

const DJ_ID = 'dj-madra';
const CALENDAR_FILE = {
  uri: 'file:///tour.ics',
  name: 'tour.ics',
  mimeType: 'text/calendar',
  sizeBytes: 900,
};

function buildSource(overrides: Partial<LinkedSource> = {}): LinkedSource {
  return {
    id: 'source-1',
    djId: DJ_ID,
    url: 'https://www.giglist.example/madravey?key=secret',
    fileName: null,
    isOwnSchedule: false,
    state: 'ok',
    isSyncing: false,
    lastSyncAt: '2027-01-15T18:52:00Z',
    failingSince: null,
    errorMessage: null,
    isUnsupported: false,
    eventCount: 4,
    skippedCount: 1,
    skippedItems: [{label: 'Paper Moon', reason: 'It names no venue.'}],
    ...overrides,
  };
}

function renderList(sources: LinkedSource[]) {
  return renderScreen(LinkedSourcesScreen, {
    params: {djId: DJ_ID},
    routes: {
      'GET /linked-sources': buildPage(sources),
      'POST /linked-sources/:id/sync': buildSource({isSyncing: true}),
    },
  });
}

function renderDetail(source: LinkedSource) {
  return renderScreen(LinkedSourceDetailScreen, {
    params: {djId: DJ_ID, sourceId: source.id},
    routes: {
      'GET /linked-sources': buildPage([source]),
      'GET /linked-sources/:id/events': buildPage([
        buildEventCard({title: 'Low Orbit'}),
      ]),
      'POST /linked-sources/:id/sync': {...source, isSyncing: true},
      'DELETE /linked-sources/:id': null,
    },
  });
}

async function submitLink(response: object) {
  const result = await renderScreen(AddLinkedSourceScreen, {
    params: {djId: DJ_ID},
    routes: {'POST /linked-sources': response},
  });
  await fireEvent.changeText(
    screen.getByLabelText('Page or calendar link'),
    'webcal://gigs.example/me',
  );
  await pressButton('Find my gigs');
  return result;
}

async function submitFile(pickedFile: typeof CALENDAR_FILE) {
  const result = await renderScreen(AddLinkedSourceScreen, {
    params: {djId: DJ_ID, kind: 'file'},
    device: {pickedFile},
    routes: {'POST /linked-sources/files': buildSource()},
  });
  await pressButton(/Choose a file/);
  await screen.findByText(pickedFile.name);
  await pressButton('Import gigs');
  return result;
}

describe('list', () => {
  test('a row shows the URL without its query', async () => {
    await renderList([buildSource()]);

    expect(await screen.findByText('giglist.example/madravey')).toBeVisible();
  });

  test('a row shows the last sync and the event count', async () => {
    await renderList([buildSource()]);

    expect(await screen.findByText('Synced 8 min ago · 4 gigs')).toBeVisible();
  });

  test('Retry syncs a failing source', async () => {
    const {api} = await renderList([buildSource({state: 'failing'})]);

    await pressButton(/^Retry/);

    await waitFor(() =>
      expect(api.listRequests('POST /linked-sources/:id/sync')).toHaveLength(1),
    );
  });

  test('the section links to the full list from three sources', async () => {
    const sources = ['a', 'b', 'c'].map(id => buildSource({id}));
    const {navigations} = await renderScreen(
      () => <LinkedSourcesSection djId={DJ_ID} />,
      {routes: {'GET /linked-sources': buildPage(sources)}},
    );

    await pressButton(/See all 3 sources/);

    expect(navigations).toMatchObject([{name: 'LinkedSources'}]);
  });
});

describe('form', () => {
  test('a saved link opens its source', async () => {
    const {navigations} = await submitLink(buildSource());

    await waitFor(() =>
      expect(navigations).toMatchObject([{name: 'LinkedSourceDetail'}]),
    );
  });

  test('a link saved after the form has closed does not navigate', async () => {
    const creation = createDeferredResponse(buildSource());
    const {getCurrentRouteName} = await submitLink(creation.handler);
    await pressButton('Close');

    await act(creation.respond);

    expect(getCurrentRouteName()).toBe('Previous');
  });

  test('a refused link shows its error once', async () => {
    const message = 'Enter a web or calendar link.';

    await submitLink(
      respondWithError(422, {
        code: 'invalid_input',
        message,
        fieldErrors: {url: message},
      }),
    );

    expect(await screen.findAllByText(message)).toHaveLength(1);
  });

  test('an unreachable server keeps the link and offers Retry', async () => {
    await submitLink(failToConnect);

    expect(await screen.findByRole('button', {name: 'Retry'})).toBeVisible();
    expect(screen.getByDisplayValue('webcal://gigs.example/me')).toBeVisible();
  });

  test('a file is uploaded under its name', async () => {
    const {api} = await submitFile(CALENDAR_FILE);

    await waitFor(() =>
      expect(api.listRequests('POST /linked-sources/files')).toMatchObject([
        {query: {fileName: 'tour.ics'}},
      ]),
    );
  });

  test('a file over 5 MB is refused before its upload', async () => {
    const {api} = await submitFile({...CALENDAR_FILE, sizeBytes: 6 * 2 ** 20});

    expect(await screen.findByText(/can be up to 5 MB/)).toBeVisible();
    expect(api.listRequests('POST /linked-sources/files')).toEqual([]);
  });
});

describe('detail', () => {
  test('the imported events are listed', async () => {
    await renderDetail(buildSource());

    expect(await screen.findByText('Low Orbit')).toBeVisible();
  });

  test('Sync now requests a sync', async () => {
    const {api} = await renderDetail(buildSource());

    await pressButton('Sync now');

    await waitFor(() =>
      expect(api.listRequests('POST /linked-sources/:id/sync')).toHaveLength(1),
    );
  });

  test('a source without events opens on the skipped items', async () => {
    await renderDetail(buildSource({eventCount: 0}));

    expect(await screen.findByText('It names no venue.')).toBeVisible();
  });

  test('an unsupported site links to the file upload', async () => {
    const {navigations} = await renderDetail(
      buildSource({state: 'failing', isUnsupported: true}),
    );

    await pressButton('Upload an .ics file');

    expect(navigations.at(-1)).toMatchObject({params: {kind: 'file'}});
  });

  test('a confirmed removal goes back', async () => {
    const {getCurrentRouteName} = await renderDetail(buildSource());

    await pressButton('Remove source');
    await pressButton('Remove');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
  });
});
