import {StyleSheet, View} from 'react-native';
import type {Coordinates} from '../../services/geolocation';
import {applyOpacity, colors, radii} from '../../theme';
import {Icon} from '../basics/Icon';
import {MapView} from '../native/MapView';

/** About 500 m from north to south. */
const REGION_DELTA = 0.005;

type VenueMapThumbnailProps = {coordinates: Coordinates; height?: number};

/** A static map with a pin at its center. */
export function VenueMapThumbnail({
  coordinates,
  height = 96,
}: VenueMapThumbnailProps) {
  return (
    <View aria-hidden style={[styles.frame, {height}]}>
      <MapView
        // `initialRegion` is read on mount only.
        key={`${coordinates.latitude},${coordinates.longitude}`}
        isStatic
        initialRegion={{
          ...coordinates,
          latitudeDelta: REGION_DELTA,
          longitudeDelta: REGION_DELTA,
        }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.halo}>
        <View style={styles.pin}>
          <Icon name="map-marker" color="white" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  halo: {
    padding: 6,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.accent, 0.24),
  },
  pin: {
    padding: 7,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
});
