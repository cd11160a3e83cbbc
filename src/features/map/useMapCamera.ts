import {useEffect, useRef, useState} from 'react';

import {fetchNearestCity} from '../../api/cities';
import type {CitySummary} from '../../api/generated';
import {showToast} from '../../components';
import {useDevicePosition} from '../../components/location/useDevicePosition';
import {useSelectedCity} from '../../offline/preferences';
import type {Coordinates} from '../../services/geolocation';
import type {MapHandle, MapRegion} from '../../services/map';
import {useServices} from '../../services/ServicesProvider';
import {getDistanceKm} from '../../utils';

const CITY_RADIUS_KM = 40;
const CITY_SPAN = {latitudeDelta: 0.1, longitudeDelta: 0.1};

function getCityCenter({lat, lng}: CitySummary): Coordinates {
  return {latitude: lat, longitude: lng};
}

function isInCity(position: Coordinates, city: CitySummary): boolean {
  return getDistanceKm(position, getCityCenter(city)) <= CITY_RADIUS_KM;
}

/** Centers on the device while it is in `city`, and otherwise on `city`. */
export function useMapCamera(city: CitySummary) {
  const mapRef = useRef<MapHandle>(null);
  const {links} = useServices();
  const {selectCity} = useSelectedCity();
  const {position, isLocating, requestPosition} = useDevicePosition();
  const center =
    position && isInCity(position, city) ? position : getCityCenter(city);
  const [initialRegion] = useState({...center, ...CITY_SPAN});
  const [region, setRegion] = useState<MapRegion>(initialRegion);

  // Only the first position moves the map; later ones would undo a pan.
  const hasPositionRef = useRef(position !== undefined);
  useEffect(() => {
    if (position && !hasPositionRef.current) {
      hasPositionRef.current = true;
      if (isInCity(position, city)) {
        mapRef.current?.animateToRegion({...position, ...CITY_SPAN});
      }
    }
  }, [city, position]);

  async function recenterMap() {
    const result = await requestPosition();
    if (result.status !== 'found') {
      mapRef.current?.animateToRegion({...getCityCenter(city), ...CITY_SPAN});
      showToast(`We can’t see your location, so here’s ${city.name}.`, {
        action:
          result.status === 'blocked'
            ? {label: 'Settings', onPress: () => links.openAppSettings()}
            : undefined,
      });
      return;
    }
    mapRef.current?.animateToRegion({...result.position, ...CITY_SPAN});
    if (!isInCity(result.position, city)) {
      await fetchNearestCity(result.position).then(
        choice => selectCity(choice.city),
        () => showToast('We couldn’t look up the city you’re in.'),
      );
    }
  }

  return {
    mapRef,
    initialRegion,
    region,
    setRegion,
    hasPosition: position !== undefined,
    isLocating,
    recenterMap,
  };
}
