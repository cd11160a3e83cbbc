import {
  formatDuration,
  formatInZone,
  formatPlaybackTime,
  formatRelativeTime,
  getNightDate,
  getNightStart,
} from './time';

const BERLIN = 'Europe/Berlin';

test.each([
  ['Europe/London', 'Fri 23:30'],
  [BERLIN, 'Sat 00:30'],
  ['Asia/Kolkata', 'Sat 05:00'],
])('formatInZone uses the zone %s', (timeZone, expected) => {
  expect(formatInZone('2027-01-15T23:30:00Z', timeZone, 'EEE HH:mm')).toBe(
    expected,
  );
});

test.each([
  ['2027-01-15T23:00:00+01:00', '2027-01-15'],
  ['2027-01-16T00:00:00+01:00', '2027-01-15'],
  ['2027-01-16T05:59:59+01:00', '2027-01-15'],
  ['2027-01-16T06:00:00+01:00', '2027-01-16'],
  ['2027-01-01T02:00:00+01:00', '2026-12-31'],
  ['2027-03-28T06:00:00+02:00', '2027-03-28'],
  ['2027-10-31T05:30:00+01:00', '2027-10-30'],
])('%s in Berlin belongs to the night of %s', (instant, expected) => {
  expect(getNightDate(instant, BERLIN)).toBe(expected);
});

test.each([
  ['2027-03-27', '2027-03-27T05:00:00.000Z'],
  ['2027-03-28', '2027-03-28T04:00:00.000Z'],
])('the night of %s starts at 06:00 local time', (nightDate, expected) => {
  expect(getNightStart(nightDate, BERLIN).toISOString()).toBe(expected);
});

test('a duration across the end of summer time is elapsed time', () => {
  expect(
    formatDuration('2027-10-30T23:00:00+02:00', '2027-10-31T06:00:00+01:00'),
  ).toBe('8 h');
});

test('a duration rounds up to the minute', () => {
  expect(formatDuration('2027-01-15T21:08:30Z', '2027-01-15T23:00:00Z')).toBe(
    '1 h 52 min',
  );
});

test.each([
  ['2027-01-15T12:00:30Z', 'Just now'],
  ['2027-01-15T11:48:00Z', '12 min ago'],
  ['2027-01-15T09:30:00Z', '2 h ago'],
  ['2027-01-14T11:00:00Z', '1 day ago'],
  ['2027-01-02T12:00:00Z', '2 Jan 2027'],
])('formatRelativeTime gives %s as "%s"', (instant, expected) => {
  expect(formatRelativeTime(instant, '2027-01-15T12:00:00Z')).toBe(expected);
});

test.each([
  [5.9, '0:05'],
  [60, '1:00'],
  [3723, '1:02:03'],
])('formatPlaybackTime gives %d seconds as %s', (seconds, expected) => {
  expect(formatPlaybackTime(seconds)).toBe(expected);
});
