import {parseTimeInput, toInstant} from './wallClock';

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
  expect(toInstant('2027-10-31', '02:30', 'Europe/Berlin')).toEqual(
    new Date('2027-10-31T00:30Z'),
  );
});
