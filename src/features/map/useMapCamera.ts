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

function getCityCentre({lat, lng}: CitySummary): Coordinates {
  return {latitude: lat, longitude: lng};
}

function isInCity(position: Coordinates, city: CitySummary): boolean {
  return getDistanceKm(position, getCityCentre(city)) <= CITY_RADIUS_KM;
}

/** Centres on the device while it is in `city`, and otherwise on `city`. */
export function useMapCamera(city: CitySummary) {
  const mapRef = useRef<MapHandle>(null);
  const {links} = useServices();
  const {selectCity} = useSelectedCity();
  const {position, isLocating, requestPosition} = useDevicePosition();
  const centre =
    position && isInCity(position, city) ? position : getCityCentre(city);
  const [initialRegion] = useState({...centre, ...CITY_SPAN});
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

  async function recentre() {
    const result = await requestPosition();
    if (result.status !== 'found') {
      mapRef.current?.animateToRegion({...getCityCentre(city), ...CITY_SPAN});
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
    recentre,
  };
}
