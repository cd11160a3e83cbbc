import type {VenuePin} from '../../api/generated';
import type {MapRegion} from '../../services/map';

/** Keeps the outermost pins clear of the header and the map's edges. */
const SPAN_FACTOR = 2;
const MIN_SPAN_DEGREES = 0.05;

export function isPinInRegion(
  {lat, lng}: VenuePin,
  region: MapRegion,
): boolean {
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) <= region.longitudeDelta / 2
  );
}

/** `pins` must not be empty. */
export function getEnclosingRegion(pins: readonly VenuePin[]): MapRegion {
  const latitudes = measureRange(pins.map(pin => pin.lat));
  const longitudes = measureRange(pins.map(pin => pin.lng));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudes.span,
  };
}

function measureRange(degrees: number[]): {center: number; span: number} {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  return {
    center: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * SPAN_FACTOR, MIN_SPAN_DEGREES),
  };
}
