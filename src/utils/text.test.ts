import {formatCount, getInitials} from './text';

test.each([
  [1, '1 follower'],
  [999, '999 followers'],
  [1000, '1k followers'],
  [24_812, '24.8k followers'],
  [999_999, '1M followers'],
])('formatCount gives %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'follower')).toBe(expected);
});

test.each([
  ['Pia Halden', 'PH'],
  ['  łukasz  ', 'Ł'],
  ['🦊 Fox Trot', '🦊F'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
