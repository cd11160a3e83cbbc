import {resolveSchedule} from './eventSchedule';

function resolveInBerlin(date: string, startTime: string, endTime: string) {
  return resolveSchedule({date, startTime, endTime}, 'Europe/Berlin');
}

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

test('equal times give an event of 24 hours', () => {
  expect(resolveInBerlin('2027-10-23', '23:00', '23:00').interval).toEqual({
    startsAt: new Date('2027-10-23T21:00Z'),
    endsAt: new Date('2027-10-24T21:00Z'),
  });
});

test('equal times are refused when the clocks go back between them', () => {
  expect(resolveInBerlin('2027-10-30', '23:00', '23:00').errors).toEqual({
    endTime: 'An event can last 24 hours at most.',
  });
});
