import {range, sumBy} from 'lodash';

import {BERLIN, buildVenuePin} from '../../../dev/testing/builders';
import {createPinIndex, listVisibleItems} from './clustering';

test('5,000 events cluster into under 100 markers whose counts sum to 5,000', () => {
  const pins = range(2500).map(index =>
    buildVenuePin({
      lat: BERLIN.lat + (index % 50) / 500,
      lng: BERLIN.lng + Math.floor(index / 50) / 500,
      eventCount: 2,
    }),
  );
  const region = {
    latitude: BERLIN.lat,
    longitude: BERLIN.lng,
    latitudeDelta: 0.2,
    longitudeDelta: 0.14,
  };

  const items = listVisibleItems(createPinIndex(pins), region, 390);

  const markers = [...items.pins, ...items.clusters];
  expect(markers.length).toBeLessThan(100);
  expect(sumBy(markers, 'eventCount')).toBe(5000);
});
