import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  buildEventCard,
  buildPage,
  createFakeServices,
  failToConnect,
  neverRespond,
  renderScreen,
  respondWithError,
} from '../../../../dev/testing';
import {createDeferredResponse} from '../../../../dev/testing/deferredResponse';
import {pressButton} from '../../../../dev/testing/interactions';
import {PostClipScreen} from './PostClipScreen';
import {StudioClipsScreen} from './StudioClipsScreen';

const MEGABYTE = 1024 * 1024;
const params = {djId: 'dj-1'};
const VIDEO = {
  uri: 'file:///tmp/set.mov',
  name: 'set.mov',
  mimeType: 'video/quicktime',
  sizeBytes: 300 * MEGABYTE,
  durationSeconds: 45,
};
const CLIP = {
  id: 'clip-1',
  djId: 'dj-1',
  eventTitle: 'Tiefdruck',
  durationSec: 45,
  caption: '',
  status: 'live',
};

function createCompressor(sizeBytes = 12 * MEGABYTE) {
  const result = {...VIDEO, uri: 'file:///tmp/small.mp4', name: 'small.mp4'};
  return {compress: jest.fn(async () => ({...result, sizeBytes}))};
}

function renderForm({video = VIDEO, routes = {}, services = {}} = {}) {
  return renderScreen(PostClipScreen, {
    params,
    device: {pickedFile: video},
    services: {videoCompressor: createCompressor(), ...services},
    routes: {
      'GET /djs/:id/events': buildPage([
        buildEventCard({id: 'event-1', title: 'Tiefdruck'}),
      ]),
      'POST /media': {id: 'media-1', url: null},
      'POST /clips': {...CLIP, status: 'processing'},
      ...routes,
    },
  });
}

async function chooseAndPost() {
  await pressButton('Choose a video');
  await screen.findByText('set.mov');
  await pressButton('Post clip');
}

function listUploadedNames(api) {
  return api.listRequests('POST /media').map(({body}) => body.get('file').name);
}

describe('posting a clip', () => {
  test.each([60.6, 75])('a %s s video is refused', async durationSeconds => {
    await renderForm({video: {...VIDEO, durationSeconds}});

    await pressButton('Choose a video');

    expect(
      await screen.findByText(/up to 60 seconds, so trim/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Post clip'})).toBeDisabled();
  });

  test('a 60.03 s video is accepted', async () => {
    await renderForm({video: {...VIDEO, durationSeconds: 60.03}});

    await pressButton('Choose a video');

    expect(await screen.findByText('set.mov')).toBeOnTheScreen();
  });

  test('the video is compressed to 720p before the upload', async () => {
    const {api, services} = await renderForm();

    await chooseAndPost();

    await waitFor(() => expect(listUploadedNames(api)).toEqual(['small.mp4']));
    expect(services.videoCompressor.compress).toHaveBeenCalledWith(
      expect.anything(),
      expect.objectContaining({maxDimension: 1280}),
    );
  });

  test('the clip is created with its event and caption', async () => {
    const {api, getCurrentRouteName} = await renderForm();
    await pressButton(/Choose a past gig/);
    await fireEvent.press(
      await screen.findByRole('radio', {name: /Tiefdruck/}),
    );
    await fireEvent.changeText(screen.getByLabelText(/Caption/), 'Last track');

    await chooseAndPost();

    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
    expect(api.listRequests('POST /clips')[0].body).toEqual({
      djId: 'dj-1',
      mediaId: 'media-1',
      eventId: 'event-1',
      caption: 'Last track',
    });
  });

  test('the stored file is deleted once the clip exists', async () => {
    const {services, getCurrentRouteName} = await renderForm();

    await chooseAndPost();

    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
    for (const name of ['set.mov', 'small.mp4']) {
      const file = {...VIDEO, uri: `file:///app-storage/${name}`};
      expect(await services.files.exists(file)).toBe(false);
    }
  });

  test('a video over 100 MB after compression is not uploaded', async () => {
    const videoCompressor = createCompressor(100 * MEGABYTE + 1);
    const {api} = await renderForm({services: {videoCompressor}});

    await chooseAndPost();

    expect(await screen.findByText(/up to 100 MB/)).toBeOnTheScreen();
    expect(listUploadedNames(api)).toEqual([]);
  });

  test('the original is uploaded when compression fails', async () => {
    const {api} = await renderForm({
      video: {...VIDEO, sizeBytes: MEGABYTE},
      services: {
        videoCompressor: {compress: () => Promise.reject(new Error('codec'))},
        crashReporter: {recordError: jest.fn()},
      },
    });

    await chooseAndPost();

    await waitFor(() => expect(listUploadedNames(api)).toEqual(['set.mov']));
  });

  test('an oversized video is kept for a retry when compression fails', async () => {
    const compress = jest
      .fn(createCompressor().compress)
      .mockRejectedValueOnce(new Error('interrupted'));
    const {api} = await renderForm({
      services: {
        videoCompressor: {compress},
        crashReporter: {recordError: jest.fn()},
      },
    });
    await chooseAndPost();
    await screen.findByText(/couldn’t compress this video/);

    await pressButton('Retry');

    await waitFor(() => expect(listUploadedNames(api)).toEqual(['small.mp4']));
  });

  test('cancelling keeps the video and creates no clip', async () => {
    const {api} = await renderForm({routes: {'POST /media': neverRespond}});
    await chooseAndPost();
    await screen.findByText(/Uploading/);

    await pressButton('Cancel upload');

    expect(
      await screen.findByRole('button', {name: 'Post clip'}),
    ).toBeEnabled();
    expect(api.listRequests('POST /clips')).toEqual([]);
  });

  test('a failed upload is retried after a restart without compressing again', async () => {
    const {services} = await renderForm({
      routes: {'POST /media': failToConnect},
    });
    await chooseAndPost();
    await screen.findByRole('button', {name: 'Retry'});
    await screen.unmount();

    const {api} = await renderForm({services});
    await pressButton('Post clip');

    await waitFor(() => expect(listUploadedNames(api)).toEqual(['small.mp4']));
    expect(services.videoCompressor.compress).toHaveBeenCalledTimes(1);
  });

  test('a retry after a failed creation does not upload again', async () => {
    const {api, getCurrentRouteName} = await renderForm({
      routes: {'POST /clips': failToConnect},
    });
    await chooseAndPost();
    await screen.findByRole('button', {name: 'Retry'});
    api.setRoutes({'POST /clips': CLIP});

    await pressButton('Retry');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Previous'));
    expect(listUploadedNames(api)).toHaveLength(1);
  });

  test('a retry uploads again when the server has deleted the upload', async () => {
    const refusal = respondWithError(422, {fieldErrors: {mediaId: 'Gone.'}});
    const {api} = await renderForm({routes: {'POST /clips': refusal}});
    await chooseAndPost();

    await pressButton('Retry');

    await waitFor(() => expect(listUploadedNames(api)).toHaveLength(2));
  });

  test('a video that the server refuses is discarded with the reason', async () => {
    const refusal = respondWithError(422, {message: 'It has no picture.'});
    await renderForm({routes: {'POST /media': refusal}});

    await chooseAndPost();

    expect(await screen.findByText('It has no picture.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Choose a video'})).toBeEnabled();
  });

  test('a missing file must be chosen again', async () => {
    const files = {...createFakeServices().files, exists: async () => false};
    await renderForm({services: {files}});

    await chooseAndPost();

    expect(await screen.findByText(/no longer on this/)).toBeOnTheScreen();
  });
});

describe('the list of own clips', () => {
  function renderList(clip) {
    return renderScreen(StudioClipsScreen, {
      params,
      routes: {
        'GET /me/clips': buildPage([clip]),
        'POST /clips/:id/retry': clip,
        'DELETE /clips/:id': null,
      },
    });
  }

  test('a failed clip shows its reason', async () => {
    const failureReason = 'This video is damaged.';
    await renderList({...CLIP, status: 'failed', failureReason});

    await pressButton('Tiefdruck, failed');

    expect(await screen.findByText(failureReason)).toBeOnTheScreen();
  });

  test('a failed clip can be retried', async () => {
    const {api} = await renderList({...CLIP, status: 'failed'});
    await pressButton('Tiefdruck, failed');
    api.setRoutes({
      'GET /me/clips': buildPage([{...CLIP, status: 'processing'}]),
    });

    await pressButton(/Try again/);

    expect(await screen.findByText('Processing')).toBeOnTheScreen();
    expect(api.listRequests('POST /clips/clip-1/retry')).toHaveLength(1);
  });

  async function openForm(options) {
    await renderScreen(StudioClipsScreen, {
      params,
      screens: {PostClip: PostClipScreen},
      device: {pickedFile: options.video ?? VIDEO},
      services: {videoCompressor: createCompressor()},
      routes: {'GET /me/clips': buildPage([CLIP]), ...options.routes},
    });
    await pressButton('Post a clip');
  }

  test('an upload that is refused after its form has closed shows the reason', async () => {
    const upload = createDeferredResponse(
      respondWithError(422, {message: 'It has no picture.'}),
    );
    await openForm({routes: {'POST /media': upload.handler}});
    await chooseAndPost();
    await pressButton('Close');

    await act(upload.respond);

    expect(await screen.findByText('It has no picture.')).toBeOnTheScreen();
  });

  test('an error that the form has shown is cleared when it closes', async () => {
    await openForm({video: {...VIDEO, durationSeconds: 75}});
    await pressButton('Choose a video');
    await screen.findByText(/trim it first/);

    await pressButton('Close');

    expect(screen.queryByText(/trim it first/)).toBeNull();
  });

  test('a deleted clip is removed from the list', async () => {
    const {api} = await renderList(CLIP);
    await pressButton('Tiefdruck, live');
    await pressButton(/Delete clip/);
    api.setRoutes({'GET /me/clips': buildPage([])});

    await pressButton('Delete');

    expect(await screen.findByText('No clips yet')).toBeOnTheScreen();
    expect(api.listRequests('DELETE /clips/clip-1')).toHaveLength(1);
  });
});
