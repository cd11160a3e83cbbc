import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {VenuePin} from '../../api/generated';
import type {MapMarker, MapRegion} from '../../services/map';
import {formatCount} from '../../utils';
import {
  createPinIndex,
  getExpansionRegion,
  listClusterPins,
  listVisibleItems,
  type PinCluster,
} from './clustering';
import {ClusterBubble} from './components/ClusterBubble';
import {FlyerPin} from './components/FlyerPin';

type MarkerOptions = {
  pins: readonly VenuePin[];
  region: MapRegion;
  selectedVenueIds: readonly string[];
  onSelect: (pins: VenuePin[]) => void;
  onZoom: (region: MapRegion) => void;
};

export function useMarkers({
  pins,
  region,
  selectedVenueIds,
  onSelect,
  onZoom,
}: MarkerOptions): MapMarker[] {
  const {width} = useWindowDimensions();
  // By event id. A pin that returns to the viewport loads its flyer again.
  const [loadCounts, setLoadCounts] = useState<Record<string, number>>({});
  const index = useMemo(() => createPinIndex(pins), [pins]);
  const visibleItems = listVisibleItems(index, region, width);

  function openCluster(cluster: PinCluster) {
    const expansionRegion = getExpansionRegion(index, cluster, width);
    if (expansionRegion) {
      onZoom(expansionRegion);
    } else {
      onSelect(listClusterPins(index, cluster));
    }
  }

  function createClusterMarker(cluster: PinCluster): MapMarker {
    return {
      id: `cluster-${cluster.id}`,
      coordinates: cluster.coordinates,
      content: <ClusterBubble eventCount={cluster.eventCount} />,
      contentKey: String(cluster.eventCount),
      accessibilityLabel: `${formatCount(cluster.eventCount, 'event')}, zoom in`,
      onPress: () => openCluster(cluster),
    };
  }

  function createPinMarker(pin: VenuePin): MapMarker {
    const {eventId, eventCount} = pin;
    const isSelected = selectedVenueIds.includes(pin.venueId);
    const loadCount = loadCounts[eventId] ?? 0;
    const subject =
      eventCount > 1 ? formatCount(eventCount, 'event') : pin.title;
    return {
      id: pin.venueId,
      coordinates: {latitude: pin.lat, longitude: pin.lng},
      content: (
        <FlyerPin
          pin={pin}
          isSelected={isSelected}
          onLoad={() =>
            setLoadCounts(counts => ({...counts, [eventId]: loadCount + 1}))
          }
        />
      ),
      contentKey: [eventId, eventCount, isSelected, loadCount].join(),
      anchor: 'bottom',
      zIndex: isSelected ? 2 : 1,
      accessibilityLabel: `${subject} at ${pin.venueName}`,
      onPress: () => onSelect([pin]),
    };
  }

  return [
    ...visibleItems.clusters.map(createClusterMarker),
    ...visibleItems.pins.map(createPinMarker),
  ];
}
