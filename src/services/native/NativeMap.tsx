import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {type MapPressEvent} from 'react-native-maps';

import {colors} from '../../theme';
import type {MapProps} from '../map';
import {GOOGLE_MAP_STYLE} from './googleMapStyle';
import {NativeMapMarker} from './NativeMapMarker';

export function NativeMap({
  ref,
  initialRegion,
  markers = [],
  isStatic = false,
  showsUserPosition = false,
  onRegionChangeComplete,
  onPress,
  style,
  accessibilityLabel,
  testID,
}: MapProps) {
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region, durationMs) =>
      mapRef.current?.animateToRegion(region, durationMs),
  }));

  function handlePress({nativeEvent}: MapPressEvent) {
    // Android reports a press on a marker to the map as well.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(nativeEvent.coordinate);
    }
  }

  return (
    <View style={style} pointerEvents={isStatic ? 'none' : 'auto'}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        liteMode={isStatic}
        userInterfaceStyle="dark"
        customMapStyle={GOOGLE_MAP_STYLE}
        loadingBackgroundColor={colors.background}
        showsPointsOfInterests={false}
        showsUserLocation={showsUserPosition}
        showsMyLocationButton={false}
        showsCompass={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onRegionChangeComplete={region => onRegionChangeComplete?.(region)}
        onPress={handlePress}
        accessibilityLabel={accessibilityLabel}
        testID={testID}>
        {markers.map(marker => (
          <NativeMapMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}
