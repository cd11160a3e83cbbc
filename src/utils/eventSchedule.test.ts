import {resolveSchedule} from './eventSchedule';
import {parseTimeInput, toInstant} from './wallClock';

const BERLIN = 'Europe/Berlin';

function resolveInBerlin(date: string, startTime: string, endTime: string) {
  return resolveSchedule({date, startTime, endTime}, BERLIN);
}

test.each([
  ['23', '23:00'],
  ['5', '05:00'],
  ['130', '01:30'],
  ['2330', '23:30'],
  ['23.30', '23:30'],
  ['24:00', '00:00'],
  ['25', null],
  ['2375', null],
  ['', null],
])('the time input "%s" reads as %s', (input, expectedTime) => {
  expect(parseTimeInput(input)).toBe(expectedTime);
});

test('a time that occurs twice is its first occurrence', () => {
  expect(toInstant('2027-10-31', '02:30', BERLIN)).toEqual(
    new Date('2027-10-31T00:30Z'),
  );
});

test('times are in the given zone, and an earlier end is on the next date', () => {
  const schedule = {date: '2027-01-15', startTime: '23:30', endTime: '05:00'};

  expect(resolveSchedule(schedule, 'America/New_York').interval).toEqual({
    startsAt: new Date('2027-01-16T04:30Z'),
    endsAt: new Date('2027-01-16T10:00Z'),
  });
});

test('23:00 to 06:00 lasts 8 hours when the clocks go back', () => {
  expect(resolveInBerlin('2027-10-30', '23:00', '06:00').interval).toEqual({
    startsAt: new Date('2027-10-30T21:00Z'),
    endsAt: new Date('2027-10-31T05:00Z'),
  });
});

test('a start that the clocks skip is refused', () => {
  expect(resolveInBerlin('2027-03-28', '02:30', '06:00').errors).toEqual({
    startTime: expect.stringContaining('02:30 does not exist on Sun 28 Mar'),
  });
});

test('equal times are refused only when 25 hours lie between them', () => {
  expect(resolveInBerlin('2027-10-23', '23:00', '23:00').errors).toBe(
    undefined,
  );
  expect(resolveInBerlin('2027-10-30', '23:00', '23:00').errors).toEqual({
    endTime: 'An event can last 24 hours at most.',
  });
});
