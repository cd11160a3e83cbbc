export type LatLng = {lat: number; lng: number};

const EARTH_RADIUS_KM = 6371;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: LatLng, to: LatLng): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** "1.2 km", and whole kilometers from 10. */
export function formatDistance(distanceKm: number): string {
  return `${distanceKm.toFixed(distanceKm < 10 ? 1 : 0)} km`;
}
