import {screen, waitFor} from '@testing-library/react-native';

import {renderScreen, respondWithError} from '../../../../dev/testing';
import {buildLocalFile} from '../../../../dev/testing/djStudioBuilders';
import {fillField, pressButton} from '../../../../dev/testing/interactions';
import {AddTrackScreen} from './AddTrackScreen';
import {MixEditorScreen} from './MixEditorScreen';

const params = {djId: 'dj-1'};

test('a mix with an http link is not sent', async () => {
  const {api} = await renderScreen(MixEditorScreen, {params});
  await fillField('Title', 'Closing set');
  await fillField('Link', 'http://example.com/set');

  await pressButton('Save mix');

  await screen.findByText(/starts with https/);
  expect(api.listRequests('POST /djs/:id/mixes')).toEqual([]);
});

test('a retried mix is sent with the same id', async () => {
  const {api} = await renderScreen(MixEditorScreen, {
    params,
    routes: {'POST /djs/:id/mixes': respondWithError(503)},
  });
  await fillField('Title', 'Closing set');
  await fillField('Link', 'https://example.com/set');
  await pressButton('Save mix');
  await screen.findByText('Not saved yet');

  await pressButton('Retry');

  const listIds = () =>
    api.listRequests('POST /djs/:id/mixes').map(({body}) => body.id);
  await waitFor(() => expect(listIds()).toHaveLength(2));
  expect(new Set(listIds()).size).toBe(1);
});

test('a track takes its title from the file name', async () => {
  const {api} = await renderScreen(AddTrackScreen, {
    params,
    device: {pickedFile: buildLocalFile('Harbour_Fog.wav')},
    routes: {'POST /media': {id: 'media-1'}, 'POST /djs/:id/tracks': {}},
  });
  await pressButton('Choose a track');
  await screen.findByText('Harbour_Fog.wav');

  await pressButton('Add track');

  await waitFor(() =>
    expect(api.listRequests('POST /djs/dj-1/tracks')[0]?.body).toEqual({
      mediaId: 'media-1',
      title: 'Harbour Fog',
    }),
  );
});
