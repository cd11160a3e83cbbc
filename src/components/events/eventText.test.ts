import {buildEventCard} from '../../../dev/testing/builders';
import {
  formatEventHours,
  formatEventNight,
  formatEventStart,
  formatEventTime,
  formatTonightStart,
} from './eventText';

const LONDON_EVENT = buildEventCard({
  timeZone: 'Europe/London',
  startsAt: '2027-01-15T23:30:00Z',
  endsAt: '2027-01-16T07:00:00Z',
});
const FRIDAY_EVENING = '2027-01-15T19:00:00Z';

test.each([
  ['23:30', formatEventTime],
  ['23:30–07:00', formatEventHours],
  ['Fri 15 Jan', formatEventNight],
  ['Fri 15 Jan, 23:30', formatEventStart],
  ['Tonight, 23:30', formatTonightStart],
])('a London event on Friday at 23:30 reads "%s"', (expected, format) => {
  expect(format(LONDON_EVENT, FRIDAY_EVENING)).toBe(expected);
});

test('an event that runs past 06:00 reads "On now"', () => {
  expect(formatTonightStart(LONDON_EVENT, '2027-01-16T06:30:00Z')).toBe(
    'On now',
  );
});

test('an event without a known start time never reads "On now"', () => {
  const event = {...LONDON_EVENT, isStartTimeKnown: false};

  expect(formatTonightStart(event, '2027-01-16T01:00:00Z')).toBe('Tonight');
});
