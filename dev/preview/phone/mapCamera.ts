import type {Coordinates} from '../../../src/services/geolocation';
import type {MapRegion} from '../../../src/services/map';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection around a centre, which is accurate at city scale. */
export interface Camera extends Coordinates {
  pixelsPerLongitude: number;
}

const MIN_PIXELS_PER_LONGITUDE = 4;
const MAX_PIXELS_PER_LONGITUDE = 750_000;

function getLatitudeScale(latitude: number): number {
  return 1 / Math.cos((latitude * Math.PI) / 180);
}

function getPixelsPerLatitude(camera: Camera): number {
  return camera.pixelsPerLongitude * getLatitudeScale(camera.latitude);
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  const pixelsPerLongitude = Math.min(
    Math.max(camera.pixelsPerLongitude * factor, MIN_PIXELS_PER_LONGITUDE),
    MAX_PIXELS_PER_LONGITUDE,
  );
  return {...camera, pixelsPerLongitude};
}

/** Returns the closest camera that shows all of `region`. */
export function fitCamera(region: MapRegion, size: Size): Camera {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  const pixelsPerLongitude = Math.min(
    size.width / longitudeDelta,
    size.height / latitudeDelta / getLatitudeScale(latitude),
  );
  return zoomCamera({latitude, longitude, pixelsPerLongitude}, 1);
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  return {
    latitude: camera.latitude,
    longitude: camera.longitude,
    latitudeDelta: size.height / getPixelsPerLatitude(camera),
    longitudeDelta: size.width / camera.pixelsPerLongitude,
  };
}

/** Returns the offset of `coordinates` from the centre, in pixels. */
export function projectCoordinates(
  camera: Camera,
  coordinates: Coordinates,
): Point {
  return {
    x: (coordinates.longitude - camera.longitude) * camera.pixelsPerLongitude,
    y: (camera.latitude - coordinates.latitude) * getPixelsPerLatitude(camera),
  };
}

export function unprojectOffset(camera: Camera, offset: Point): Coordinates {
  return {
    latitude: camera.latitude - offset.y / getPixelsPerLatitude(camera),
    longitude: camera.longitude + offset.x / camera.pixelsPerLongitude,
  };
}
