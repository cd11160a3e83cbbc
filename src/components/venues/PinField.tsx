import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import type {CitySummary} from '../../api/generated';
import type {Coordinates} from '../../services/geolocation';
import type {MapMarker} from '../../services/map';
import {radii, spacing} from '../../theme';
import {Icon} from '../basics/Icon';
import {Button} from '../controls/Button';
import {Field} from '../forms/Field';
import {MapView} from '../native/MapView';

const CITY_SPAN_DEGREES = 0.08;

type PinFieldProps = {
  city: CitySummary;
  value: Coordinates | null;
  onChange: (value: Coordinates) => void;
  error?: string;
};

/** A map on which a tap drops the pin. Remount it when `city` changes. */
export function PinField({city, value, onChange, error}: PinFieldProps) {
  const initialCenter = value ?? {latitude: city.lat, longitude: city.lng};
  const centerRef = useRef(initialCenter);

  return (
    <Field
      label="Pin"
      hint="Zoom in and tap the entrance to drop the pin."
      error={error}>
      <View style={styles.frame}>
        <MapView
          accessibilityLabel="Venue position"
          initialRegion={{
            ...initialCenter,
            latitudeDelta: CITY_SPAN_DEGREES,
            longitudeDelta: CITY_SPAN_DEGREES,
          }}
          markers={value ? [buildMarker(value)] : []}
          onPress={onChange}
          onRegionChangeComplete={({latitude, longitude}) => {
            centerRef.current = {latitude, longitude};
          }}
          style={StyleSheet.absoluteFill}
        />
        <Button
          label="Pin the centre"
          icon="crosshairs"
          variant="overlay"
          size="small"
          onPress={() => onChange(centerRef.current)}
          style={styles.centerButton}
        />
      </View>
    </Field>
  );
}

function buildMarker(coordinates: Coordinates): MapMarker {
  return {
    id: 'pin',
    coordinates,
    anchor: 'bottom',
    accessibilityLabel: 'Dropped pin',
    content: <Icon name="map-marker" size={40} color="accentText" />,
  };
}

const styles = StyleSheet.create({
  frame: {height: 220, borderRadius: radii.card, overflow: 'hidden'},
  centerButton: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
