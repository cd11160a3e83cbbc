import {BERLIN} from '../../../dev/testing/builders';
import {formatNightRange, getTimeRange} from './dateFilter';

describe('getTimeRange', () => {
  test.each([
    ['Friday 20:00', '2027-01-15T19:00:00Z'],
    ['Saturday 02:00', '2027-01-16T01:00:00Z'],
  ])('on %s, Today is Friday 06:00 to Saturday 06:00', (_, now) => {
    expect(getTimeRange('today', new Date(now), BERLIN.tz)).toEqual({
      from: '2027-01-15T05:00:00.000Z',
      to: '2027-01-16T05:00:00.000Z',
    });
  });

  test('This week ends on Sunday at 23:59 in the city', () => {
    const now = new Date('2027-01-18T03:00:00Z');

    expect(getTimeRange('thisWeek', now, 'America/New_York').to).toBe(
      '2027-01-18T04:59:59.999Z',
    );
  });

  test('a range includes its last night across a change of offset', () => {
    const nights = {firstNight: '2027-10-30', lastNight: '2027-10-30'};

    expect(getTimeRange(nights, new Date(0), BERLIN.tz)).toEqual({
      from: '2027-10-30T04:00:00.000Z',
      to: '2027-10-31T05:00:00.000Z',
    });
  });
});

test.each([
  ['2027-05-14', '14 May'],
  ['2027-05-20', '14–20 May'],
  ['2027-06-03', '14 May – 3 Jun'],
])('the range from 14 May to %s reads "%s"', (lastNight, expectedText) => {
  expect(formatNightRange({firstNight: '2027-05-14', lastNight})).toBe(
    expectedText,
  );
});
