import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildPage, failToConnect, renderScreen} from '../../../../dev/testing';
import {
  buildDjNameMatch,
  buildLocalFile,
  buildOwnDj,
} from '../../../../dev/testing/djStudioBuilders';
import {fillField, pressButton} from '../../../../dev/testing/interactions';
import {EditDjProfileScreen} from './EditDjProfileScreen';
import {FlagDuplicateDjScreen} from './FlagDuplicateDjScreen';

const DJ = buildOwnDj();

describe('editing the profile', () => {
  function renderEditor({routes = {}, ...options} = {}) {
    return renderScreen(EditDjProfileScreen, {
      params: {dj: DJ},
      device: {pickedFile: buildLocalFile('me.heic')},
      routes: {
        'PATCH /djs/:id': {dj: DJ},
        'POST /media': {id: 'media-1', url: 'https://example.com/full.jpg'},
        ...routes,
      },
      ...options,
    });
  }

  test('saves the photo, bio, aliases and genres', async () => {
    const {api, getCurrentRouteName} = await renderEditor();
    await pressButton('Choose photo');
    await screen.findByRole('button', {name: 'Replace photo'});
    await fillField('Bio', 'Resident.');
    await fillField('Other names', ' M. Vey\n\nVey, Madra ');
    await fireEvent.press(await screen.findByRole('checkbox', {name: 'House'}));

    await pressButton('Save');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
    expect(api.listRequests('PATCH /djs/dj-1')[0].body).toEqual({
      photoMediaId: 'media-1',
      bio: 'Resident.',
      aliases: ['M. Vey', 'Vey, Madra'],
      genreIds: ['genre-techno', 'genre-house'],
    });
  });

  test('keeps the text of a failed save across a restart', async () => {
    const {services} = await renderEditor({
      routes: {'PATCH /djs/:id': failToConnect},
    });
    await fillField('Bio', 'Resident.');
    await pressButton('Save');
    await screen.findByText(/Can’t reach Setlight/);
    await screen.unmount();

    await renderEditor({services});

    expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('Resident.');
  });

  test('does not restore discarded text', async () => {
    const {services} = await renderEditor();
    await fillField('Bio', 'Resident.');
    await pressButton('Close');
    await pressButton('Discard');
    await screen.unmount();

    await renderEditor({services});

    expect(await screen.findByLabelText('Bio')).toHaveDisplayValue('');
  });

  test('refuses a photo over 10 MB without uploading it', async () => {
    const pickedFile = buildLocalFile('me.png', 10 * 1024 * 1024 + 1);
    const {api} = await renderEditor({device: {pickedFile}});

    await pressButton('Choose photo');

    await screen.findByText(/Images can be up to 10 MB/);
    expect(api.listRequests('POST /media')).toEqual([]);
  });

  test('names an unsent photo in place of an earlier save error', async () => {
    await renderEditor({
      routes: {'PATCH /djs/:id': failToConnect, 'POST /media': failToConnect},
    });
    await pressButton('Save');
    await screen.findByText('Not saved yet');

    await pressButton('Choose photo');

    expect(
      await screen.findByRole('button', {name: 'Waiting for your image'}),
    ).toBeDisabled();
  });

  test('cannot be saved until a failed photo upload is retried', async () => {
    const {api} = await renderEditor({routes: {'POST /media': failToConnect}});
    await pressButton('Choose photo');
    await screen.findByText(/Can’t reach Setlight/);
    expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
    api.setRoutes({'POST /media': {id: 'media-1', url: null}});

    await pressButton('Retry photo upload');

    expect(await screen.findByRole('button', {name: 'Save'})).toBeEnabled();
  });
});

test('flagging a page reports it as a duplicate', async () => {
  const {api} = await renderScreen(FlagDuplicateDjScreen, {
    params: {djId: DJ.id, name: DJ.name},
    routes: {
      'GET /djs': buildPage([
        buildDjNameMatch({id: DJ.id}),
        buildDjNameMatch({id: 'dj-2', name: 'Madra Vay'}),
      ]),
      'POST /reports': null,
    },
  });

  await pressButton(/^Flag Madra/);
  await pressButton('Flag as duplicate');

  await waitFor(() =>
    expect(api.listRequests('POST /reports')[0]?.body).toEqual({
      targetType: 'dj',
      targetId: 'dj-2',
      reason: 'duplicate',
    }),
  );
});
