import {act, screen} from '@testing-library/react-native';

import {buildDjSummary, renderScreen} from '../../../../dev/testing';
import {pressButton} from '../../../../dev/testing/interactions';
import {
  closePlayer,
  playbackStore,
  playQueue,
} from '../../../components/player/playback';
import {ReviewVideo} from './ReviewMedia';

function renderVideo() {
  return renderScreen(() => (
    <ReviewVideo url="https://example.com/clip.mp4" posterUrl={null} />
  ));
}

function playMix() {
  const audio = {
    id: 'mix-1',
    title: 'Closing set',
    url: 'https://example.com/1.mp3',
  };
  return act(() =>
    playQueue([{dj: buildDjSummary(), audio: {...audio, kind: 'mix'}}]),
  );
}

afterEach(() => act(closePlayer));

test('playing the clip pauses the audio player', async () => {
  await renderVideo();
  await playMix();

  await pressButton('Play clip');

  expect(playbackStore.getState().status).toBe('paused');
});

test('starting the audio player pauses the clip', async () => {
  await renderVideo();
  await pressButton('Play clip');

  await playMix();

  expect(screen.getByTestId('video')).toHaveProp('isPaused', true);
});
