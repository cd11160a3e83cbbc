import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {Platform, View} from 'react-native';

import {NativeGradient} from './NativeGradient';
import {NativeMap} from './NativeMap';
import {NativeVideo} from './NativeVideo';

const mockRedraw = jest.fn();
const mockSeek = jest.fn();

function MockMarker({ref, ...props}) {
  useImperativeHandle(ref, () => ({redraw: mockRedraw}));
  return <View {...props} />;
}

function MockVideo({ref, ...props}) {
  useImperativeHandle(ref, () => ({seek: mockSeek}));
  return <View {...props} />;
}

jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: MockMarker,
}));
jest.mock('react-native-video', () => ({
  __esModule: true,
  default: MockVideo,
  ViewType: {TEXTURE: 0},
}));

afterEach(() => jest.clearAllMocks());

describe('NativeMap', () => {
  const coordinates = {latitude: 52.5, longitude: 13.4};
  const region = {...coordinates, latitudeDelta: 0.1, longitudeDelta: 0.1};

  function createMap(props, markerProps = {}) {
    const marker = {
      id: 'venue',
      coordinates,
      content: <View testID="content" />,
      accessibilityLabel: 'Venue',
      ...markerProps,
    };
    return (
      <NativeMap
        testID="map"
        initialRegion={region}
        markers={[marker]}
        {...props}
      />
    );
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['press', [[coordinates]]],
    ['marker-press', []],
  ])('handles the map action %s', async (action, expectedCalls) => {
    const onPress = jest.fn();
    await render(createMap({onPress}));

    await fireEvent(screen.getByTestId('map'), 'press', {
      nativeEvent: {action, coordinate: coordinates},
    });

    expect(onPress.mock.calls).toEqual(expectedCalls);
  });

  test('stops redrawing a marker once it has settled', async () => {
    await render(createMap());

    await act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByLabelText('Venue')).toHaveProp(
      'tracksViewChanges',
      false,
    );
  });

  test('draws a marker’s final bitmap once it has settled', async () => {
    await render(createMap());

    await act(() => jest.advanceTimersByTime(1000));

    expect(mockRedraw).toHaveBeenCalledTimes(1);
  });

  test('redraws a marker when its contentKey changes', async () => {
    await render(createMap());
    await act(() => jest.advanceTimersByTime(1000));

    await screen.rerender(createMap({}, {contentKey: 'selected'}));

    expect(screen.getByLabelText('Venue')).toHaveProp(
      'tracksViewChanges',
      true,
    );
  });

  test('raises a bottom-anchored marker by half its height', async () => {
    await render(createMap({}, {anchor: 'bottom'}));

    await fireEvent(screen.getByTestId('content').parent, 'layout', {
      nativeEvent: {layout: {height: 40}},
    });

    expect(screen.getByLabelText('Venue')).toHaveProp('centerOffset', {
      x: 0,
      y: -20,
    });
  });
});

describe('NativeVideo', () => {
  function createPlayer(props) {
    return (
      <NativeVideo testID="player" uri="a.mp4" isPaused={false} {...props} />
    );
  }

  async function renderPlayer(props) {
    await render(createPlayer(props));
    return screen.getByTestId('player');
  }

  test('takes no audio focus while muted', async () => {
    const player = await renderPlayer({isMuted: true});

    expect(player).toHaveProp('disableFocus', true);
  });

  test('unmuting replaces the player on Android only', async () => {
    const mutedPlayer = await renderPlayer({isMuted: true});

    await screen.rerender(createPlayer({isMuted: false}));

    const isReplaced = screen.getByTestId('player') !== mutedPlayer;
    expect(isReplaced).toBe(Platform.OS === 'android');
  });

  test.each([
    ['restores the position of the same uri', 'a.mp4', [[12]]],
    ['starts another uri at its beginning', 'b.mp4', []],
  ])('a later load %s', async (_, uri, expectedCalls) => {
    const player = await renderPlayer({isMuted: true});
    await fireEvent(player, 'progress', {currentTime: 12});
    await screen.rerender(createPlayer({uri, isMuted: false}));

    await fireEvent(screen.getByTestId('player'), 'load', {duration: 30});

    expect(mockSeek.mock.calls).toEqual(expectedCalls);
  });

  test('reports audio as ready once it has loaded', async () => {
    const onReady = jest.fn();
    const player = await renderPlayer({isAudioOnly: true, onReady});

    await fireEvent(player, 'load', {duration: 30});

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('reports progress with the loaded duration', async () => {
    const onProgress = jest.fn();
    const player = await renderPlayer({onProgress});

    await fireEvent(player, 'load', {duration: 30});
    await fireEvent(player, 'progress', {currentTime: 12});

    expect(onProgress).toHaveBeenCalledWith({
      positionSeconds: 12,
      durationSeconds: 30,
    });
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with audio focus %s, interrupts %i times', async (hasFocus, count) => {
    const onInterrupt = jest.fn();
    const player = await renderPlayer({onInterrupt});

    await fireEvent(player, 'audioFocusChanged', {hasAudioFocus: hasFocus});

    expect(onInterrupt).toHaveBeenCalledTimes(count);
  });
});

test('NativeGradient runs downwards by default', async () => {
  await render(<NativeGradient testID="gradient" colors={['#000', '#fff']} />);

  expect(screen.getByTestId('gradient').props).toMatchObject({
    useAngle: true,
    angle: 180,
  });
});
