import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildCardSlot,
  buildEventCard,
  buildPage,
  failToConnect,
  renderScreen,
} from '../../../dev/testing';
import {pressButton} from '../../../dev/testing/interactions';
import {Button, ScrollScreen} from '../../components';
import {useClipMute} from '../../components/player/useClipMute';
import {Lineup} from '../events/components/Lineup';

const TRACK_TITLES: Record<string, string[]> = {
  Oku: ['Drift', 'Undertow'],
  Dov: [],
  Madra: ['Glass'],
};
const DJ_NAMES = Object.keys(TRACK_TITLES);
const EVENT = buildEventCard({
  lineup: DJ_NAMES.map(name => buildCardSlot({djId: name, name})),
});
const LINEUP_DJS = DJ_NAMES.map(id => ({
  id,
  genreIds: [],
  hasTrackPreviews: TRACK_TITLES[id].length > 0,
}));
const ROUTES = {
  'GET /djs/:id/previews': ({params}: {params: Record<string, string>}) =>
    buildPage(
      TRACK_TITLES[params.id].map(title => ({id: title, title, url: title})),
    ),
};

function LineupWithClip() {
  const [isMuted, setIsMuted] = useClipMute();
  return (
    <ScrollScreen>
      <Lineup event={EVENT} lineupDjs={LINEUP_DJS} />
      <Button
        label={isMuted ? 'Unmute' : 'Mute'}
        onPress={() => setIsMuted(!isMuted)}
      />
    </ScrollScreen>
  );
}

function renderLineup() {
  return renderScreen(LineupWithClip, {routes: ROUTES});
}

/** Resolves to the only audio output, once it plays the track named `title`. */
function findOutput(title: string) {
  return waitFor(() => {
    const output = screen.getByTestId('audio-output');
    expect(output).toHaveProp('uri', title);
    return output;
  });
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('a DJ without previews has a note and no play button', async () => {
  await renderLineup();

  expect(screen.getByText('No previews available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Play Dov'})).toBeNull();
});

test('Play all plays each track in lineup order, then closes', async () => {
  await renderLineup();

  await pressButton('Play all');
  for (const title of ['Drift', 'Undertow', 'Glass']) {
    await fireEvent(await findOutput(title), 'end');
  }

  expect(screen.queryByTestId('mini-player')).toBeNull();
});

test('another row replaces the playing track', async () => {
  await renderLineup();
  await pressButton('Play Oku');
  await findOutput('Drift');

  await pressButton('Play Madra');

  expect(await findOutput('Glass')).toHaveProp('isPaused', false);
});

test('Next track skips to the following track', async () => {
  await renderLineup();
  await pressButton('Play Oku');
  await findOutput('Drift');

  await pressButton('Next track');

  expect(await findOutput('Undertow')).toHaveProp('isPaused', false);
});

test('the mini-player shows the position', async () => {
  await renderLineup();
  await pressButton('Play Madra');

  await fireEvent(await findOutput('Glass'), 'progress', {
    positionSeconds: 12.4,
    durationSeconds: 30,
  });

  expect(screen.getByText(/0:12 \/ 0:30/)).toBeOnTheScreen();
});

test.each([
  ['its row is pressed', () => pressButton('Pause Madra')],
  ['a clip is unmuted', () => pressButton('Unmute')],
  [
    'the app enters the background',
    () => act(() => focusManager.setFocused(false)),
  ],
  [
    'the audio is interrupted',
    () => fireEvent(screen.getByTestId('audio-output'), 'interrupt'),
  ],
])('playback pauses when %s', async (_, pause) => {
  await renderLineup();
  await pressButton('Play Madra');
  const output = await findOutput('Glass');

  await pause();

  expect(output).toHaveProp('isPaused', true);
});

test('starting a preview mutes the clip', async () => {
  await renderLineup();
  await pressButton('Unmute');

  await pressButton('Play Madra');
  await findOutput('Glass');

  expect(screen.getByRole('button', {name: 'Unmute'})).toBeOnTheScreen();
});

test('a file that fails to load is reported', async () => {
  await renderLineup();
  await pressButton('Play Madra');

  await fireEvent(await findOutput('Glass'), 'error', new Error('HTTP 404'));

  expect(screen.getByText('Couldn’t load')).toBeOnTheScreen();
});

test('a failed track list request can be retried', async () => {
  const {api} = await renderLineup();
  api.setRoutes({'GET /djs/:id/previews': failToConnect});
  await pressButton('Play Madra');
  await screen.findByText('Couldn’t load');
  api.setRoutes(ROUTES);

  await pressButton('Try playing again');

  expect(await findOutput('Glass')).toHaveProp('isPaused', false);
});
