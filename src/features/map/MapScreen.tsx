import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useVenuePins} from '../../api/eventPins';
import type {CitySummary, VenuePin} from '../../api/generated';
import {MapView, RoundButton, Screen, Scrim} from '../../components';
import {CitySwitch} from '../../components/shell/CitySwitch';
import {TabHeader} from '../../components/shell/TabHeader';
import {useSelectedCity} from '../../offline/preferences';
import {sizes, spacing} from '../../theme';
import {getNightDate, useNow} from '../../utils';
import {DateChips} from './components/DateChips';
import {MapStatus} from './components/MapStatus';
import {PinSheet} from './components/PinSheet';
import {getTimeRange, type DateFilter} from './dateFilter';
import {getEnclosingRegion, isPinInRegion} from './pinRegion';
import {useMapCamera} from './useMapCamera';
import {useMarkers} from './useMarkers';

const NO_PINS: VenuePin[] = [];
const HEADER_SCRIM_HEIGHT = 176;
/** A selected pin moves this fraction of the map's height above its center. */
const SELECTED_PIN_OFFSET = 0.04;

export function MapScreen() {
  const {city} = useSelectedCity();
  const [filter, setFilter] = useState<DateFilter>('today');
  // Onboarding ends with a home city. Another city starts with a new camera.
  return (
    city && (
      <CityMap
        key={city.id}
        city={city}
        filter={filter}
        onFilterChange={setFilter}
      />
    )
  );
}

type CityMapProps = {
  city: CitySummary;
  filter: DateFilter;
  onFilterChange: (filter: DateFilter) => void;
};

function CityMap({city, filter, onFilterChange}: CityMapProps) {
  const now = useNow();
  const insets = useSafeAreaInsets();
  const area = {cityId: city.id, ...getTimeRange(filter, now, city.tz)};
  const pinsQuery = useVenuePins(area, useIsFocused());
  const pins = pinsQuery.data ?? NO_PINS;
  const {mapRef, region, ...camera} = useMapCamera(city);
  const [selectedVenueIds, setSelectedVenueIds] = useState<string[]>([]);
  const selectedPins = pins.filter(pin =>
    selectedVenueIds.includes(pin.venueId),
  );
  const hasSelection = selectedPins.length > 0;
  const clearSelection = () => setSelectedVenueIds([]);

  function selectPins(nextPins: VenuePin[]) {
    setSelectedVenueIds(nextPins.map(pin => pin.venueId));
    mapRef.current?.animateToRegion({
      ...region,
      latitude: nextPins[0].lat - region.latitudeDelta * SELECTED_PIN_OFFSET,
      longitude: nextPins[0].lng,
    });
  }

  function changeFilter(nextFilter: DateFilter) {
    clearSelection();
    onFilterChange(nextFilter);
  }

  const markers = useMarkers({
    pins,
    region,
    selectedVenueIds,
    onSelect: selectPins,
    onZoom: nextRegion => mapRef.current?.animateToRegion(nextRegion),
  });
  const recenterButton = (
    <RoundButton
      icon="crosshairs-gps"
      accessibilityLabel="Centre on my location"
      size={sizes.touchTarget}
      isDisabled={camera.isLocating}
      onPress={camera.recenterMap}
      style={styles.recenter}
    />
  );

  return (
    <Screen
      isEdgeToEdge
      header={
        <>
          <TabHeader title="Map" overline={<CitySwitch />} />
          <DateChips
            filter={filter}
            tonight={getNightDate(now, city.tz)}
            onChange={changeFilter}
          />
          <View style={styles.status}>
            <MapStatus
              query={pinsQuery}
              filter={filter}
              hasSelection={hasSelection}
              hasVisiblePin={pins.some(pin => isPinInRegion(pin, region))}
              onShowAll={() =>
                mapRef.current?.animateToRegion(getEnclosingRegion(pins))
              }
              onShowWeek={() => changeFilter('thisWeek')}
            />
          </View>
        </>
      }>
      <MapView
        ref={mapRef}
        testID="map"
        accessibilityLabel={`Map of events in ${city.name}`}
        initialRegion={camera.initialRegion}
        markers={markers}
        showsUserPosition={camera.hasPosition}
        onRegionChangeComplete={camera.setRegion}
        onPress={clearSelection}
        style={StyleSheet.absoluteFill}
      />
      <Scrim
        edge="top"
        height={insets.top + HEADER_SCRIM_HEIGHT}
        opacities={[0.96, 0.86, 0]}
        locations={[0, 0.55, 1]}
      />
      {hasSelection ? (
        <PinSheet
          pins={selectedPins}
          area={area}
          mapControls={recenterButton}
          onClose={clearSelection}
        />
      ) : (
        recenterButton
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: {paddingHorizontal: spacing.gutter, pointerEvents: 'box-none'},
  recenter: {position: 'absolute', right: spacing.lg, bottom: spacing.lg},
});
