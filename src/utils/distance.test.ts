import {formatDistance, getDistanceKm} from './distance';

test('Berlin is 932 km from London', () => {
  const berlin = {latitude: 52.52, longitude: 13.405};
  const london = {latitude: 51.5074, longitude: -0.1278};

  expect(formatDistance(getDistanceKm(berlin, london))).toBe('932 km');
});

test('a short distance has one decimal', () => {
  expect(formatDistance(1.234)).toBe('1.2 km');
});
