import type {Coordinates} from '../services/geolocation';

const EARTH_RADIUS_KM = 6371;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(convertToRadians(from.latitude)) *
      Math.cos(convertToRadians(to.latitude)) *
      Math.sin(convertToRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** "1.2 km", and whole kilometers from 10. */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(distanceKm < 10 ? 1 : 0)} km`;
}
