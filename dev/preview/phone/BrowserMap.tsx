import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';

import type {Coordinates} from '../../../src/services/geolocation';
import type {MapProps} from '../../../src/services/map';
import './map.css';
import {
  fitCamera,
  getVisibleRegion,
  projectCoordinates,
  unprojectOffset,
  zoomCamera,
  type Camera,
  type Size,
} from './mapCamera';

const REGION_CHANGE_DEBOUNCE_MS = 120;
const DRAG_THRESHOLD_PIXELS = 4;
const MIN_TEXTURE_PIXELS = 600;

function getPositionStyle(camera: Camera, coordinates: Coordinates) {
  const {x, y} = projectCoordinates(camera, coordinates);
  return {left: `calc(50% + ${x}px)`, top: `calc(50% + ${y}px)`};
}

/** The texture scales with the zoom and repeats every two zoom levels. */
function getTextureStyle(camera: Camera, origin: Coordinates) {
  const zoomLevel = Math.log2(camera.pixelsPerLongitude);
  const {left, top} = getPositionStyle(camera, origin);
  return {
    backgroundSize: MIN_TEXTURE_PIXELS * 2 ** (zoomLevel % 2),
    backgroundPosition: `${left} ${top}`,
  };
}

/** Drag to pan; scroll or double-click to zoom. The streets are a texture, not real ones. */
export function BrowserMap({
  ref,
  initialRegion,
  markers = [],
  isStatic,
  showsUserPosition,
  onRegionChangeComplete,
  onPress,
  style,
  accessibilityLabel,
  testID,
}: MapProps) {
  const [origin] = useState(initialRegion);
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState<Size>({
    width: window.innerWidth,
    height: window.innerHeight,
  });
  const camera = fitCamera(region, size);
  const dragDistance = useRef(0);
  const userPosition = showsUserPosition && window.fakeDevice?.state.position;

  useImperativeHandle(ref, () => ({animateToRegion: setRegion}));

  const reportRegion = useEffectEvent(() =>
    onRegionChangeComplete?.(getVisibleRegion(camera, size)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_CHANGE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [region]);

  function moveCamera(move: (current: Camera) => Camera) {
    setRegion(current =>
      getVisibleRegion(move(fitCamera(current, size)), size),
    );
  }

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A screen in the background has no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function handlePointerMove({buttons, movementX, movementY}: PointerEvent) {
    if (buttons !== 0) {
      dragDistance.current += Math.hypot(movementX, movementY);
      moveCamera(current => ({
        ...current,
        ...unprojectOffset(current, {x: -movementX, y: -movementY}),
      }));
    }
  }

  function handleClickCapture(event: MouseEvent) {
    if (dragDistance.current > DRAG_THRESHOLD_PIXELS) {
      event.stopPropagation();
    }
  }

  function handleClick({currentTarget, clientX, clientY}: MouseEvent) {
    const {x, y, width, height} = currentTarget.getBoundingClientRect();
    const offset = {x: clientX - x - width / 2, y: clientY - y - height / 2};
    onPress?.(unprojectOffset(camera, offset));
  }

  return (
    <View
      style={style}
      testID={testID}
      accessibilityLabel={accessibilityLabel}
      onLayout={handleLayout}>
      <div
        className={isStatic ? 'map static' : 'map'}
        data-latitude={camera.latitude}
        data-longitude={camera.longitude}
        style={getTextureStyle(camera, origin)}
        onPointerDown={() => (dragDistance.current = 0)}
        onPointerMove={handlePointerMove}
        onClickCapture={handleClickCapture}
        onClick={handleClick}
        onDoubleClick={() => moveCamera(current => zoomCamera(current, 2))}
        onWheel={({deltaY}) =>
          moveCamera(current => zoomCamera(current, 2 ** (-deltaY / 300)))
        }>
        {userPosition && (
          <div
            className="map-user-position"
            style={getPositionStyle(camera, userPosition)}
          />
        )}
        {markers.map(marker => (
          <div
            key={marker.id}
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            className={`map-marker ${marker.anchor ?? 'center'}`}
            style={{
              ...getPositionStyle(camera, marker.coordinates),
              zIndex: marker.zIndex,
            }}
            onClick={event => {
              event.stopPropagation();
              marker.onPress?.();
            }}>
            {marker.content}
          </div>
        ))}
      </div>
    </View>
  );
}
