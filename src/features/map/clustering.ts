import Supercluster from 'supercluster';

import type {VenuePin} from '../../api/generated';
import type {Coordinates} from '../../services/geolocation';
import type {MapRegion} from '../../services/map';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 54;
/** Venues that still overlap at this zoom open together in the sheet. */
const MAX_ZOOM = 18;

type PinIndex = Supercluster<VenuePin, {eventCount: number}>;

export type PinCluster = {
  id: number;
  coordinates: Coordinates;
  eventCount: number;
};

export function createPinIndex(pins: readonly VenuePin[]): PinIndex {
  const index: PinIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    map: pin => ({eventCount: pin.eventCount}),
    reduce: (total, part) => {
      total.eventCount += part.eventCount;
    },
  });
  return index.load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
    })),
  );
}

/** Includes half a screen beyond each edge, so that a pan reveals no gap. */
export function listVisibleItems(
  index: PinIndex,
  {latitude, longitude, latitudeDelta, longitudeDelta}: MapRegion,
  mapWidth: number,
): {pins: VenuePin[]; clusters: PinCluster[]} {
  const zoom = Math.log2((360 * mapWidth) / (TILE_SIZE * longitudeDelta));
  const features = index.getClusters(
    [
      longitude - longitudeDelta,
      latitude - latitudeDelta,
      longitude + longitudeDelta,
      latitude + latitudeDelta,
    ],
    Math.min(Math.round(zoom), MAX_ZOOM),
  );
  const pins: VenuePin[] = [];
  const clusters: PinCluster[] = [];
  for (const {properties, geometry} of features) {
    if ('cluster' in properties) {
      const [lng, lat] = geometry.coordinates;
      clusters.push({
        id: properties.cluster_id,
        coordinates: {latitude: lat, longitude: lng},
        eventCount: properties.eventCount,
      });
    } else {
      pins.push(properties);
    }
  }
  return {pins, clusters};
}

/** The region in which `cluster` splits, or null if no zoom separates it. */
export function getExpansionRegion(
  index: PinIndex,
  cluster: PinCluster,
  mapWidth: number,
): MapRegion | null {
  const zoom = index.getClusterExpansionZoom(cluster.id);
  if (zoom > MAX_ZOOM) {
    return null;
  }
  const longitudeDelta = (360 * mapWidth) / (TILE_SIZE * 2 ** zoom);
  // A flat region makes the map fit its width.
  const latitudeDelta = longitudeDelta / 10;
  return {...cluster.coordinates, latitudeDelta, longitudeDelta};
}

export function listClusterPins(
  index: PinIndex,
  cluster: PinCluster,
): VenuePin[] {
  return index.getLeaves(cluster.id, Infinity).map(leaf => leaf.properties);
}
