import {tzOffset} from '@date-fns/tz';

jest.mock('react-native-get-random-values', () => ({}));

// Without Node's Intl, every result comes from the polyfills, as on a phone.
beforeAll(() => {
  Object.assign(globalThis, {Intl: {}});
  require('./polyfills');
});

test.each([
  ['Europe/Berlin', '2027-03-28T00:59:00Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 120],
  ['Europe/London', '2027-01-15T23:00:00Z', 0],
  ['Asia/Kolkata', '2027-01-15T23:00:00Z', 330],
  ['America/St_Johns', '2027-01-15T23:00:00Z', -210],
  // FormatJS's smaller "golden" data set lacks this zone.
  ['America/Argentina/Buenos_Aires', '2027-01-15T23:00:00Z', -180],
])('%s at %s has an offset of %i minutes', (timeZone, instant, expected) => {
  expect(tzOffset(timeZone, new Date(instant))).toBeCloseTo(expected);
});
