import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {Marker, type MapMarker as MarkerHandle} from 'react-native-maps';

import type {MapMarker} from '../map';

/** Covers the layout pass and an image's fade-in. */
const REDRAW_DURATION_MS = 600;

const ANCHOR_POINTS = {
  center: {x: 0.5, y: 0.5},
  bottom: {x: 0.5, y: 1},
};

export function NativeMapMarker({marker}: {marker: MapMarker}) {
  const {anchor = 'center'} = marker;
  const [contentHeight, setContentHeight] = useState(0);
  const [isRedrawing, setIsRedrawing] = useState(true);
  const markerRef = useRef<MarkerHandle>(null);

  // Android redraws a tracked marker's bitmap, which is costly. It can stop
  // after a few frames, so the last redraw is explicit.
  useEffect(() => {
    setIsRedrawing(true);
    const timer = setTimeout(() => {
      setIsRedrawing(false);
      markerRef.current?.redraw();
    }, REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [marker.contentKey]);

  return (
    <Marker
      ref={markerRef}
      identifier={marker.id}
      coordinate={marker.coordinates}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={ANCHOR_POINTS[anchor]}
      centerOffset={{x: 0, y: anchor === 'bottom' ? -contentHeight / 2 : 0}}
      zIndex={marker.zIndex}
      tracksViewChanges={isRedrawing}
      stopPropagation
      onPress={() => marker.onPress?.()}
      accessible
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.accessibilityLabel}>
      <View
        collapsable={false}
        onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>
        {marker.content}
      </View>
    </Marker>
  );
}
